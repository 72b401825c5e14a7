import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import Sheet from '../../../components/common/Sheet';
import FormField from '../../../components/fields/FormField';
import SwitchField from '../../../components/fields/SwitchField';
import { useRecordForm } from '../../../hooks/useRecordForm';
import LabelledField from '../components/LabelledField';

/** The editor of a site or a service. `renderFields(form)` adds its own fields. */
const CatalogSheet = ({
  name,
  record,
  renderFields,
  onClose,
  ...formOptions
}) => {
  const { t } = useTranslation();
  const { form, save } = useRecordForm({
    ...formOptions,
    path: `/${name}`,
    record,
    onSaved: () => onClose(),
  });

  return (
    <Sheet
      title={record?.name ?? t(`admin.${name}.add`)}
      footer={<Button label={t('common.save')} onPress={save} />}
      onClose={onClose}
    >
      <LabelledField form={form} name="name" />
      {renderFields(form)}
      {record && (
        <FormField
          form={form}
          name="active"
          as={SwitchField}
          label={t('admin.organization.inUse')}
          hint={t('admin.organization.inUseHint')}
        />
      )}
    </Sheet>
  );
};

export default CatalogSheet;
