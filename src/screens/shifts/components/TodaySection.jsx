import { useTranslation } from 'react-i18next';
import {
  findCurrentVisit,
  hasClockInOpened,
  isVisit,
} from '../../../../rules/occurrences';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';
import QueryState from '../../../components/common/QueryState';
import Section from '../../../components/common/Section';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow, useToday } from '../../../hooks/useNow';
import { useOwnOccurrences } from '../../schedule/useOwnOccurrences';
import ShiftCard from './ShiftCard';

const TodaySection = () => {
  const { t } = useTranslation();
  const format = useFormatter();
  const query = useOwnOccurrences();
  const today = useToday();
  const now = useNow();

  const renderShifts = ({ occurrences }) => {
    const visits = occurrences.filter(isVisit);
    const todaysVisits = visits.filter(
      visit =>
        visit.endDate >= today && hasClockInOpened(visit, { today, now }),
    );
    if (todaysVisits.length > 0) {
      const currentVisit = findCurrentVisit(todaysVisits);
      return todaysVisits.map(occurrence => (
        <ShiftCard
          key={occurrence.id}
          occurrence={occurrence}
          isCurrent={occurrence === currentVisit}
        />
      ));
    }
    const nextStart = visits.find(({ status }) => status === 'upcoming')?.start;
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
