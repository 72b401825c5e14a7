import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { validateInput } from '../../rules/validation';

/**
 * A react-hook-form form whose `createSubmitHandler(onValid, schema?)` gives a
 * Button's `onPress`. It checks the values with the zod `schema`, and shows
 * errors from that or from the server beside their fields.
 */
export function useValidatedForm({ schema, ...formOptions }) {
  const { t } = useTranslation();
  const form = useForm(formOptions);

  const createSubmitHandler =
    (onValid, handlerSchema = schema) =>
    async () => {
      form.clearErrors();
      try {
        const { data, fields } = validateInput(
          handlerSchema,
          form.getValues(),
          t,
        );
        if (fields) {
          throw Object.assign(new Error('Form values are invalid'), {
            code: 'checkFields',
            fields,
          });
        }
        return await onValid(data);
      } catch (error) {
        for (const [name, message] of Object.entries(error.fields ?? {})) {
          form.setError(name, { message });
        }
        throw error;
      }
    };

  return { ...form, createSubmitHandler };
}
