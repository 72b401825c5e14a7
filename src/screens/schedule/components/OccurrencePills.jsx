import { useTranslation } from 'react-i18next';
import StatusPill from '../../../components/common/StatusPill';
import { coverAppearance, statusAppearances } from '../describeOccurrence';

const OccurrencePills = ({ occurrence: { status, needsCover } }) => {
  const { t } = useTranslation();
  return (
    <>
      <StatusPill
        label={t(`scheduleTerms.statuses.${status}`)}
        {...statusAppearances[status]}
      />
      {needsCover && (
        <StatusPill {...coverAppearance} label={t('schedule.needsCover')} />
      )}
    </>
  );
};

export default OccurrencePills;
