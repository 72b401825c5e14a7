import SyncPill from '../../../components/common/SyncPill';
import RecordStatusPill from '../../../components/records/RecordStatusPill';
import FlaggedPill from '../../shifts/components/FlaggedPill';
import EvvBadge from './EvvBadge';

const ServiceLogPills = ({ log }) => (
  <>
    <RecordStatusPill record={log} />
    {log.status === 'approved' && !log.voidedAt && log.evvStatus && (
      <EvvBadge evvStatus={log.evvStatus} />
    )}
    {log.flagged && <FlaggedPill />}
    <SyncPill record={log} />
  </>
);

export default ServiceLogPills;
