import { useTranslation } from 'react-i18next';
import StatusPill from '../../../components/common/StatusPill';
import ClientRecordPills from '../../../components/records/client/ClientRecordPills';

const appearances = {
  pending: { icon: 'timer-sand', tone: 'caution' },
  declined: { icon: 'close-circle-outline', tone: 'bad' },
  signed: { icon: 'draw', tone: 'good' },
  expired: { icon: 'calendar-clock', tone: 'bad' },
  voided: { icon: 'cancel', tone: 'bad' },
};

const FormPills = ({ form }) => {
  const { t } = useTranslation();
  const { signatureStatus, voidedAt } = form;
  const statusPill = Boolean(signatureStatus) && !voidedAt && (
    <StatusPill
      label={t(`formTerms.signatureStatuses.${signatureStatus}`)}
      {...appearances[signatureStatus]}
    />
  );
  return <ClientRecordPills record={form} statusPill={statusPill} />;
};

export default FormPills;
