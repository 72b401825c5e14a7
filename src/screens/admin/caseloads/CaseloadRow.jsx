import { useTranslation } from 'react-i18next';
import { isCaseloadCancelled } from '../../../../rules/caseloads';
import ListRow from '../../../components/common/ListRow';
import Monogram from '../../../components/common/Monogram';
import StatusPill from '../../../components/common/StatusPill';
import { useFormatter } from '../../../hooks/useFormatter';

const CaseloadRow = ({ link, name, detail, ...rowProps }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const { role, startDate, endDate } = link;

  const describePeriod = () => {
    if (isCaseloadCancelled(link)) {
      return t('admin.caseloads.cancelled');
    }
    if (startDate === endDate) {
      return format.toDate(startDate);
    }
    return endDate
      ? format.toDateRange(startDate, endDate)
      : t('admin.caseloads.from', { date: format.toDate(startDate) });
  };

  return (
    <ListRow
      {...rowProps}
      leading={<Monogram name={name} />}
      title={name}
      subtitle={detail}
    >
      <StatusPill
        tone={role === 'primary' ? 'brand' : 'notice'}
        label={t(`admin.caseloads.roles.${role}`)}
      />
      <StatusPill label={describePeriod()} />
      {!link.staffActive && (
        <StatusPill
          tone="caution"
          icon="account-off-outline"
          label={t('admin.caseloads.staffDeactivated')}
        />
      )}
    </ListRow>
  );
};

export default CaseloadRow;
