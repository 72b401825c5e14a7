import { useTranslation } from 'react-i18next';
import { signerSchema } from '../../../../rules/schemas/workflows';
import ItemSheet from '../../../components/editors/ItemSheet';
import ChoiceField from '../../../components/fields/ChoiceField';
import EmailField from '../../../components/fields/EmailField';
import FormField from '../../../components/fields/FormField';
import { contentLanguageOptions } from '../../../components/fields/options';
import SwitchField from '../../../components/fields/SwitchField';
import { useValidatedForm } from '../../../hooks/useValidatedForm';

const SignerSheet = ({ item: signer, ...sheetProps }) => {
  const { t } = useTranslation();
  const form = useValidatedForm({
    schema: signerSchema,
    defaultValues: signer,
  });

  return (
    <ItemSheet
      title={signer.name || t('terms.roles.signer')}
      form={form}
      {...sheetProps}
    >
      {!signer.userId && (
        <>
          <FormField
            form={form}
            name="name"
            label={t('workflows.signerName')}
            autoCapitalize="words"
            autoFocus={!signer.name}
          />
          <FormField
            form={form}
            name="email"
            as={EmailField}
            label={t('workflows.signerEmail')}
          />
        </>
      )}
      <FormField
        form={form}
        name="language"
        as={ChoiceField}
        label={t('forms.language')}
        options={contentLanguageOptions}
      />
      <FormField
        form={form}
        name="inPerson"
        as={SwitchField}
        label={t('workflows.inPerson')}
        hint={t('workflows.inPersonHint')}
      />
      <FormField
        form={form}
        name="answersFields"
        as={SwitchField}
        label={t('workflows.answersFields')}
        hint={t('workflows.answersFieldsHint')}
      />
    </ItemSheet>
  );
};

export default SignerSheet;
