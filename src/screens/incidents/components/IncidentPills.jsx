import ClientRecordPills from '../../../components/records/client/ClientRecordPills';
import { useDeadlineCalculator } from '../useDeadlines';
import CountdownPill from './CountdownPill';
import SeverityPill from './SeverityPill';

const IncidentPills = ({ incident, hidesCountdown }) => {
  const [nextDeadline] = useDeadlineCalculator()(incident);
  return (
    <ClientRecordPills record={incident}>
      <SeverityPill severity={incident.severity} />
      {nextDeadline && !hidesCountdown && (
        <CountdownPill dueAt={nextDeadline.dueAt} />
      )}
    </ClientRecordPills>
  );
};

export default IncidentPills;
