import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import AppText from '../common/AppText';
import Row from '../common/Row';
import Stack from '../common/Stack';
import DateRangeField from './DateRangeField';
import { toOptions } from './options';
import SelectField from './SelectField';

/** `choice` comes from `usePeriodChoice`. */
const PeriodPicker = ({ choice }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const { period } = choice;
  const isCustom = choice.name === 'custom';
  return (
    <Stack gap="sm">
      <Row wraps isSpread>
        <SelectField
          isChip
          icon="calendar-range"
          label={t('periods.label')}
          options={toOptions(t, 'periods', choice.names)}
          value={choice.name}
          onChange={choice.selectName}
        />
        {!isCustom && (
          <AppText variant="caption">
            {format.toDateRange(period.from, period.to)}
          </AppText>
        )}
      </Row>
      {isCustom && (
        <DateRangeField
          value={period}
          onChange={choice.setCustomPeriod}
          error={choice.error}
        />
      )}
    </Stack>
  );
};

export default PeriodPicker;
