import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import Sheet from '../../../components/common/Sheet';
import FormField from '../../../components/fields/FormField';
import SwitchField from '../../../components/fields/SwitchField';
import { useRecordForm } from '../../../hooks/useRecordForm';

/** Adds or edits a goal or behavior. `planType` is one of `planTypes.js`. */
const PlanItemSheet = ({ planType, item, onClose }) => {
  const { listName, titleField, FieldsComponent } = planType;
  const { t } = useTranslation();
  const { form, save } = useRecordForm({
    path: `/${listName}`,
    record: item,
    schema: item.id ? planType.patchSchema : planType.newSchema,
    emptyValues: {
      clientId: null,
      instructions: '',
      active: true,
      ...planType.emptyValues,
    },
    onSaved: onClose,
  });

  return (
    <Sheet
      title={t(`${listName}.${item.id ? 'edit' : 'add'}`)}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <FormField
        form={form}
        name={titleField}
        label={t(`${listName}.${titleField}`)}
        placeholder={t(`${listName}.example`)}
      />
      <FormField
        form={form}
        name="instructions"
        label={t('goals.instructions')}
        rows={3}
      />
      {FieldsComponent && <FieldsComponent form={form} isNew={!item.id} />}
      {Boolean(item.id) && (
        <FormField
          form={form}
          name="active"
          as={SwitchField}
          label={t('goals.active')}
          hint={t('goals.activeHint')}
        />
      )}
    </Sheet>
  );
};

export default PlanItemSheet;
