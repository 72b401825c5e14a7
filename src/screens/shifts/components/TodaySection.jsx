import { useTranslation } from 'react-i18next';
import { addDays, getStartOfDay } from '../../../../rules/time';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';
import QueryState from '../../../components/common/QueryState';
import Section from '../../../components/common/Section';
import { useFieldData } from '../../../hooks/useFieldData';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useNow';
import { useProfile } from '../../../hooks/useProfile';
import ShiftCard from './ShiftCard';

const TodaySection = () => {
  const { t } = useTranslation();
  const format = useFormatter();
  const query = useFieldData();
  const today = useToday();
  const { timezone } = useProfile().organization;
  const dayStart = getStartOfDay(today, timezone);
  const dayEnd = getStartOfDay(addDays(today, 1), timezone);

  const renderShifts = ({ occurrences }) => {
    const visits = occurrences.filter(
      ({ serviceCode, end }) => serviceCode && end > dayStart,
    );
    const todaysVisits = visits.filter(({ start }) => start < dayEnd);
    if (todaysVisits.length > 0) {
      return todaysVisits.map(occurrence => (
        <ShiftCard key={occurrence.id} occurrence={occurrence} />
      ));
    }
    const nextStart = visits[0]?.start;
    return (
      <ListRow
        leading={<IconTile icon="calendar-check-outline" tone="neutral" />}
        title={t('shifts.noneToday')}
        subtitle={
          nextStart &&
          t('shifts.nextShift', {
            day: format.toDay(nextStart),
            time: format.toTime(nextStart),
          })
        }
      />
    );
  };

  return (
    <Section title={t('shifts.today')}>
      <QueryState query={query}>{renderShifts}</QueryState>
    </Section>
  );
};

export default TodaySection;
