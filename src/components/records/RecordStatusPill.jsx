import { useTranslation } from 'react-i18next';
import { getDisplayStatus } from '../../../rules/statusTransitions';
import StatusPill from '../common/StatusPill';

const editable = { icon: 'pencil-outline', tone: 'neutral' };
const waiting = { icon: 'clock-outline', tone: 'notice' };
const returned = { icon: 'undo-variant', tone: 'caution' };
const finished = { icon: 'check-circle-outline', tone: 'good' };

const appearances = {
  draft: editable,
  open: editable,
  submitted: waiting,
  sent: waiting,
  returned,
  rejected: returned,
  approved: finished,
  completed: finished,
  closed: finished,
  reviewed: { icon: 'eye-check-outline', tone: 'brand' },
  voided: { icon: 'cancel', tone: 'bad' },
};

const RecordStatusPill = ({ record }) => {
  const { t } = useTranslation();
  const status = getDisplayStatus(record);
  return (
    <StatusPill
      label={t(`terms.statuses.${status}`)}
      {...appearances[status]}
    />
  );
};

export default RecordStatusPill;
