import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { groupByDate } from '../../../../rules/occurrences';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Row from '../../../components/common/Row';
import StatusPill from '../../../components/common/StatusPill';
import WindowedList from '../../../components/common/WindowedList';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useNow';
import { space } from '../../../styles/theme';
import OccurrenceRow from '../components/OccurrenceRow';

function listRows(dates, occurrences = []) {
  const occurrencesByDate = groupByDate(occurrences);
  return dates.flatMap(date => [
    { key: date, date, isEmpty: !occurrencesByDate.has(date) },
    ...(occurrencesByDate.get(date) ?? []).map(occurrence => ({
      key: date + occurrence.id,
      occurrence,
    })),
  ]);
}

/** The current week opens at today, with its earlier days a tap away. */
const Agenda = ({ header, dates, occurrences, onSelect, refreshControl }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const today = useToday();
  const [showsEarlierDays, setShowsEarlierDays] = useState(false);
  const hiddenDayCount = showsEarlierDays
    ? 0
    : Math.max(dates.indexOf(today), 0);
  const rows = useMemo(
    () => listRows(dates.slice(hiddenDayCount), occurrences),
    [dates, hiddenDayCount, occurrences],
  );

  const renderRow = ({ item: { occurrence, date, isEmpty } }) =>
    occurrence ? (
      <OccurrenceRow occurrence={occurrence} onSelect={onSelect} />
    ) : (
      <Row isSpread wraps style={styles.day}>
        <Row>
          <AppText role="heading" aria-level={2} variant="heading">
            {format.toDay(date)}
          </AppText>
          {date === today && (
            <StatusPill tone="brand" label={t('common.today')} />
          )}
        </Row>
        {isEmpty && (
          <AppText variant="caption">
            {t('scheduleTerms.nothingPlanned')}
          </AppText>
        )}
      </Row>
    );

  return (
    <WindowedList
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={
        <>
          {header}
          {hiddenDayCount > 0 && (
            <Button
              variant="text"
              icon="history"
              label={t('schedule.showEarlierDays')}
              onPress={() => setShowsEarlierDays(true)}
            />
          )}
        </>
      }
      ListHeaderComponentStyle={styles.header}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { padding: space.lg, paddingBottom: space.sm },
  header: { paddingBottom: space.sm },
  day: { paddingTop: space.md },
});

export default Agenda;
