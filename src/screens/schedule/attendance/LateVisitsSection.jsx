import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { useLateVisitsQuery } from '../../../api/scheduleApi';
import Button from '../../../components/common/Button';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';
import QueryState from '../../../components/common/QueryState';
import Section from '../../../components/common/Section';
import OccurrenceRow from '../components/OccurrenceRow';

const SHOWN_VISIT_COUNT = 3;

const LateVisitsSection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useLateVisitsQuery();
  const openList = occurrenceId =>
    navigation.navigate('LateVisits', { occurrenceId });

  // A late visit can still be saved, so it comes before the missed ones.
  const renderVisits = ({ items }) => (
    <>
      {sortBy(items, ({ status }) => status !== 'late')
        .slice(0, SHOWN_VISIT_COUNT)
        .map(occurrence => (
          <OccurrenceRow
            key={occurrence.id}
            occurrence={occurrence}
            onSelect={openList}
          />
        ))}
      {items.length > SHOWN_VISIT_COUNT && (
        <Button
          variant="secondary"
          label={t('attendance.seeAllLate', { total: items.length })}
          onPress={() => navigation.navigate('LateVisits')}
        />
      )}
      {items.length === 0 && (
        <ListRow
          leading={<IconTile icon="clock-check-outline" tone="good" />}
          title={t('attendance.noneLate')}
        />
      )}
    </>
  );

  return (
    <Section title={t('attendance.lateToday')}>
      <QueryState query={query}>{renderVisits}</QueryState>
    </Section>
  );
};

export default LateVisitsSection;
