import { useTranslation } from 'react-i18next';
import { createServerAddressSchema } from '../../../../rules/schemas/serverAddress';
import Button from '../../../components/common/Button';
import FormField from '../../../components/fields/FormField';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { connectToServer } from '../../../session/serverAddress';

const ServerAddressForm = ({ onDone }) => {
  const { t } = useTranslation();
  const services = useServices();
  const form = useValidatedForm({
    schema: createServerAddressSchema(services),
    defaultValues: { serverUrl: services.serverUrl ?? '' },
  });

  async function connect({ serverUrl }) {
    try {
      await connectToServer(services, serverUrl);
      onDone();
    } catch (error) {
      if (error.code !== 'unreachable') {
        throw error;
      }
      form.setError('serverUrl', { message: t('auth.server.unreachable') });
    }
  }
  const [submit] = useAction(form.createSubmitHandler(connect));

  return (
    <>
      <FormField
        form={form}
        name="serverUrl"
        label={t('auth.server.label')}
        icon="web"
        placeholder="care.example.org"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Button label={t('common.continue')} onPress={submit} />
    </>
  );
};

export default ServerAddressForm;
