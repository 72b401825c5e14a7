import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormQuery } from '../../../api/formsApi';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import Screen from '../../../components/common/Screen';
import ChoiceField from '../../../components/fields/ChoiceField';
import DateField from '../../../components/fields/DateField';
import FormField from '../../../components/fields/FormField';
import RemoveRecordButton from '../../../components/records/RemoveRecordButton';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useNotifier } from '../../../hooks/useNotifier';
import { useSendAction } from '../../../hooks/useSendAction';
import { joinText } from '../../../utils/joinText';
import { workflowType } from '../recordTypes';
import { describeDelivery } from '../workflows/describeDelivery';
import FormChoice from './FormChoice';
import SignersField from './SignersField';
import { useWorkflowDraft } from './useWorkflowDraft';

const WorkflowBuilder = ({ workflow, formId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notifySuccess } = useNotifier();
  const askConfirmation = useConfirmation();
  const closeScreen = useCloseScreen();
  const { id, form, saveDraft, saveSendable } = useWorkflowDraft({
    workflow,
    formId,
  });
  const sendAction = useSendAction(workflowType, id);
  const [formInstanceId, signers, inOrder] = form.watch([
    'formInstanceId',
    'signers',
    'inOrder',
  ]);
  const { data: chosenForm } = useFormQuery(formInstanceId, {
    skip: !formInstanceId,
  });

  async function saveAndClose() {
    await saveDraft();
    closeScreen();
    notifySuccess(t('records.draftSaved'));
  }

  async function confirmSending() {
    await saveSendable();
    const recipients = signers.map(signer =>
      joinText(signer.name, describeDelivery(signer, t)),
    );
    await askConfirmation({
      title: t('workflows.sendTitle'),
      message: t('workflows.sendMessage', {
        recipients: recipients.join('\n'),
      }),
      confirmLabel: t('workflows.send'),
      async onConfirm() {
        await sendAction('send');
        notifySuccess(t('workflows.sent'));
        if (!workflow) {
          navigation.replace('Workflow', { id });
        }
      },
    });
  }

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('records.saveDraft')}
        onPress={saveAndClose}
      />
      <Button
        icon="send-outline"
        label={t('workflows.send')}
        onPress={confirmSending}
      />
    </ButtonRow>
  );

  return (
    <Screen
      title={t('workflows.new')}
      subtitle={chosenForm?.clientName}
      footer={footer}
    >
      <FormChoice form={form} chosenForm={chosenForm} />
      <FormField
        form={form}
        name="name"
        label={t('workflows.name')}
        hint={t('workflows.nameHint')}
      />
      {chosenForm && (
        <FormField
          form={form}
          name="signers"
          as={SignersField}
          chosenForm={chosenForm}
          inOrder={inOrder}
        />
      )}
      {signers.length > 1 && (
        <FormField
          form={form}
          name="inOrder"
          as={ChoiceField}
          label={t('workflows.order')}
          options={[
            { value: false, label: t('workflows.allAtOnce') },
            { value: true, label: t('workflows.inOrder') },
          ]}
        />
      )}
      <FormField
        form={form}
        name="expiresOn"
        as={DateField}
        isClearable
        label={t('workflows.expiryDate')}
        hint={t('workflows.expiryHint')}
      />
      {workflow && (
        <RemoveRecordButton
          recordType={workflowType}
          record={workflow}
          onDeleted={form.discardDraft}
        />
      )}
    </Screen>
  );
};

export default WorkflowBuilder;
