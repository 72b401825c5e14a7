import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { awaitsMailedSignature } from '../../../../rules/workflows';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import FactList from '../../../components/common/FactList';
import IconButton from '../../../components/common/IconButton';
import Row from '../../../components/common/Row';
import Screen from '../../../components/common/Screen';
import Section from '../../../components/common/Section';
import ExportPdfButton from '../../../components/records/ExportPdfButton';
import HistoryCard from '../../../components/records/HistoryCard';
import RecordNotice from '../../../components/records/RecordNotice';
import RemoveRecordButton from '../../../components/records/RemoveRecordButton';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNotifier } from '../../../hooks/useNotifier';
import { useSendAction } from '../../../hooks/useSendAction';
import { workflowType } from '../recordTypes';
import CompletedBar from './CompletedBar';
import RenameCard from './RenameCard';
import SignerCard from './SignerCard';
import WorkflowPills from './WorkflowPills';

const WorkflowView = ({ workflow }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormatter();
  const { notifySuccess } = useNotifier();
  const { id, status, signers, expiresOn } = workflow;
  const sendAction = useSendAction(workflowType, id);
  const [isRenaming, setIsRenaming] = useState(false);

  const createMailHandler = action => async () => {
    await sendAction(action);
    notifySuccess(t('workflows.mailQueued'));
  };
  const facts = [
    {
      label: t('workflows.sentBy'),
      value: workflow.authorName,
      detail: format.toDateTime(workflow.submittedAt),
    },
    {
      label: t('workflows.order'),
      value:
        signers.length > 1 &&
        t(workflow.inOrder ? 'workflows.inOrder' : 'workflows.allAtOnce'),
    },
    {
      label: t('workflows.expiryDate'),
      value: expiresOn && format.toDate(expiresOn),
    },
  ];
  const actions = (
    <>
      {status !== 'voided' && (
        <IconButton
          icon="pencil-outline"
          label={t('workflows.rename')}
          onPress={() => setIsRenaming(true)}
        />
      )}
      {Boolean(workflow.documentId) && (
        <ExportPdfButton url={`${workflowType.path}/${id}/pdf`} />
      )}
    </>
  );
  const footersByStatus = {
    sent: signers.some(awaitsMailedSignature) && (
      <Button
        icon="bell-ring-outline"
        label={t('workflows.remind')}
        onPress={createMailHandler('remind')}
      />
    ),
    completed: <CompletedBar workflow={workflow} />,
  };

  return (
    <Screen
      title={workflow.name}
      subtitle={workflow.clientName}
      actions={actions}
      footer={footersByStatus[status]}
      contentKey={String(isRenaming)}
    >
      {isRenaming && (
        <RenameCard workflow={workflow} onClose={() => setIsRenaming(false)} />
      )}
      <Row gap="xs" wraps>
        <WorkflowPills workflow={workflow} />
      </Row>
      <RecordNotice record={workflow} />
      <Section title={t('workflows.signers')}>
        {signers.map(signer => (
          <SignerCard key={signer.id} workflow={workflow} signer={signer} />
        ))}
      </Section>
      <Card>
        <FactList facts={facts} />
        <Row wraps>
          <Button
            variant="text"
            icon="eye-outline"
            label={t('workflows.openForm')}
            onPress={() =>
              navigation.navigate('Form', { id: workflow.formInstanceId })
            }
          />
          {status === 'completed' && signers.some(signer => signer.email) && (
            <Button
              variant="text"
              icon="email-outline"
              label={t('workflows.mailCopies')}
              onPress={createMailHandler('copies')}
            />
          )}
        </Row>
      </Card>
      <HistoryCard record={workflow} />
      <RemoveRecordButton
        recordType={workflowType}
        record={workflow}
        voidMessage={t('workflows.voidMessage')}
      />
    </Screen>
  );
};

export default WorkflowView;
