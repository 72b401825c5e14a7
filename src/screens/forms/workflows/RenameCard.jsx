import { useTranslation } from 'react-i18next';
import { workflowPatchSchema } from '../../../../rules/schemas/workflows';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import Card from '../../../components/common/Card';
import FormField from '../../../components/fields/FormField';
import { useAction } from '../../../hooks/useAction';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { workflowType } from '../recordTypes';

const RenameCard = ({ workflow, onClose }) => {
  const { t } = useTranslation();
  const { form, save } = useRecordForm({
    path: workflowType.path,
    record: workflow,
    schema: workflowPatchSchema,
    emptyValues: { name: '' },
    onSaved: onClose,
  });
  const [rename] = useAction(save);
  const cancel = () => {
    form.discardDraft();
    onClose();
  };

  return (
    <Card>
      <FormField
        form={form}
        name="name"
        label={t('workflows.name')}
        hint={t('workflows.nameHint')}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={rename}
      />
      <ButtonRow>
        <Button variant="text" label={t('common.cancel')} onPress={cancel} />
        <Button label={t('common.save')} onPress={rename} />
      </ButtonRow>
    </Card>
  );
};

export default RenameCard;
