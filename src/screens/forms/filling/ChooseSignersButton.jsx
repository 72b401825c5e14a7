import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWorkflowPages } from '../../../api/formsApi';
import Button from '../../../components/common/Button';
import { workflowType } from '../recordTypes';

/** Opens the form's draft workflow if it has one, and a new one otherwise. */
const ChooseSignersButton = ({ formId, onBeforeOpen }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workflows =
    useWorkflowPages({ formInstanceId: formId }).data?.items ?? [];
  const draft = workflows.find(({ status }) => status === 'draft');
  const wasSent = workflows.some(({ status }) =>
    ['sent', 'completed'].includes(status),
  );

  async function openBuilder() {
    await onBeforeOpen?.();
    if (draft) {
      navigation.navigate('Workflow', { id: draft.id }, { pop: true });
    } else {
      navigation.navigate('NewWorkflow', { formId }, { pop: true });
    }
  }

  return (
    <Button
      icon={workflowType.icon}
      variant={wasSent ? 'secondary' : 'primary'}
      label={t(wasSent ? 'workflows.sendToOthers' : 'workflows.new')}
      onPress={openBuilder}
    />
  );
};

export default ChooseSignersButton;
