import groupBy from 'lodash/groupBy';
import { useTranslation } from 'react-i18next';
import { listDates } from '../../../../rules/occurrences';
import { getEntryKind } from '../../../../rules/timesheets';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useNow';
import HoursGridRow from './HoursGridRow';

/** A column for each day, and a row for each service and kind of entry. */
const HoursGrid = ({ sheet }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const today = useToday();
  const dates = listDates(sheet.weekStart, sheet.weekEnd);
  const rows = Object.entries(
    groupBy(
      sheet.entries,
      entry =>
        entry.serviceName ?? t(`timesheets.kinds.${getEntryKind(entry)}`),
    ),
  );

  return (
    <Card>
      <Row aria-hidden gap="none">
        {dates.map(date => (
          <Stack key={date} fills>
            <AppText
              variant="small"
              tone={date === today ? 'brand' : 'neutral'}
              isCentered
              maxFontSizeMultiplier={1.2}
            >
              {`${format.toWeekday(date)}\n${Number(date.slice(-2))}`}
            </AppText>
          </Stack>
        ))}
      </Row>
      {rows.map(([label, entries]) => (
        <HoursGridRow
          key={label}
          label={label}
          dates={dates}
          entries={entries}
        />
      ))}
      {rows.length !== 1 && (
        <HoursGridRow
          isTotal
          label={t('timesheets.dayTotals')}
          dates={dates}
          entries={sheet.entries}
        />
      )}
    </Card>
  );
};

export default HoursGrid;
