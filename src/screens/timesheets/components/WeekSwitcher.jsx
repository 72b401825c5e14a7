import { useTranslation } from 'react-i18next';
import { addDays } from '../../../../rules/time';
import AppText from '../../../components/common/AppText';
import IconButton from '../../../components/common/IconButton';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import { useFormatter } from '../../../hooks/useFormatter';

const WeekSwitcher = ({ week, isCurrent, onDateChange }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  return (
    <Row gap="none">
      <Stack gap="none" fills>
        <AppText role="heading" aria-level={2} variant="heading">
          {format.toDateRange(week.weekStart, week.weekEnd)}
        </AppText>
        {isCurrent && (
          <AppText variant="caption">{t('timesheets.thisWeek')}</AppText>
        )}
      </Stack>
      {!isCurrent && (
        <IconButton
          icon="calendar-today"
          label={t('timesheets.thisWeek')}
          onPress={() => onDateChange(undefined)}
        />
      )}
      <IconButton
        icon="chevron-left"
        label={t('timesheets.previousWeek')}
        onPress={() => onDateChange(addDays(week.weekStart, -1))}
      />
      <IconButton
        icon="chevron-right"
        label={t('timesheets.nextWeek')}
        onPress={() => onDateChange(addDays(week.weekEnd, 1))}
      />
    </Row>
  );
};

export default WeekSwitcher;
