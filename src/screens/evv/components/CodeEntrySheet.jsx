import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import Sheet from '../../../components/common/Sheet';
import { useValidatedForm } from '../../../hooks/useValidatedForm';

const CodeEntrySheet = ({
  title,
  schema,
  entry,
  renderFields,
  onSave,
  onClose,
}) => {
  const { t } = useTranslation();
  const form = useValidatedForm({ schema, defaultValues: entry });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={t('common.done')}
          onPress={form.createSubmitHandler(onSave)}
        />
      }
    >
      {renderFields(form)}
    </Sheet>
  );
};

export default CodeEntrySheet;
