import { useTranslation } from 'react-i18next';
import { getExpiryWindow, hasExpired } from '../../../../rules/workflows';
import StatusPill from '../../../components/common/StatusPill';
import RecordStatusPill from '../../../components/records/RecordStatusPill';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useNow';
import SignerStatusPill from './SignerStatusPill';

const WorkflowPills = ({ workflow }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const today = useToday();
  const { status, signers, expiresOn, renewedAt } = workflow;
  const countSigners = signerStatus =>
    signers.filter(signer => signer.status === signerStatus).length;
  const needsRenewal =
    status === 'completed' &&
    !renewedAt &&
    expiresOn !== null &&
    expiresOn <= getExpiryWindow(today).to;
  const isExpired = hasExpired(workflow, today);

  return (
    <>
      <RecordStatusPill record={workflow} />
      {status === 'sent' && signers.length > 1 && (
        <StatusPill
          icon="draw"
          label={t('workflows.progress', {
            signed: countSigners('signed'),
            total: signers.length,
          })}
        />
      )}
      {status === 'sent' && countSigners('declined') > 0 && (
        <SignerStatusPill status="declined" />
      )}
      {needsRenewal && (
        <StatusPill
          icon="calendar-clock"
          tone={isExpired ? 'bad' : 'caution'}
          label={t(isExpired ? 'workflows.expired' : 'workflows.expires', {
            date: format.toDate(expiresOn),
          })}
        />
      )}
      {Boolean(renewedAt) && (
        <StatusPill icon="autorenew" label={t('workflows.renewed')} />
      )}
    </>
  );
};

export default WorkflowPills;
