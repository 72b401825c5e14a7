import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/common/ListRow';
import Monogram from '../../../components/common/Monogram';
import { useColleagueName } from '../../../components/records/useColleagueName';
import { useSortedDate } from '../../../components/records/useSortedDate';
import { joinLines, joinText } from '../../../utils/joinText';
import ServiceLogPills from './ServiceLogPills';

const ServiceLogRow = ({ record: log, dateField, ...rowProps }) => {
  const { t } = useTranslation();
  const date = useSortedDate(log, dateField);
  const staffName = useColleagueName(log.staffId, log.staffName);
  const subtitle = joinLines(
    joinText(date, t('terms.units', { count: log.units })),
    joinText(log.serviceName, staffName),
    log.returnReason,
  );
  return (
    <ListRow
      {...rowProps}
      leading={<Monogram name={log.clientName} />}
      title={log.clientName}
      subtitle={subtitle}
    >
      <ServiceLogPills log={log} />
    </ListRow>
  );
};

export default ServiceLogRow;
