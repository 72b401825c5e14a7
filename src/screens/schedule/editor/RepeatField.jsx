import pick from 'lodash/pick';
import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import {
  formatRule,
  getUntilDate,
  getWeekdayCode,
  parseRule,
  setRuleEnd,
  weekdayCodes,
} from '../../../../rules/recurrence';
import Stack from '../../../components/common/Stack';
import ChoiceField from '../../../components/fields/ChoiceField';
import DateField from '../../../components/fields/DateField';
import SelectField from '../../../components/fields/SelectField';
import { useFormatter } from '../../../hooks/useFormatter';
import { useProfile } from '../../../hooks/useProfile';
import { describeRule, getWeekdayDate, listPresetRules } from '../repeatRules';

/** The value is an RRULE for a series that begins on `startDate`, or null. */
const RepeatField = ({ startDate, error, value, onChange }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const { weekStartDay } = useProfile().organization;
  const parts = value ? parseRule(value) : {};
  const pattern = value && setRuleEnd(value, null);
  const lastDate = parts.UNTIL ? getUntilDate(parts.UNTIL) : null;
  const patterns = new Set([
    ...listPresetRules(startDate, weekStartDay),
    pattern,
  ]);
  const startWeekday = getWeekdayCode(startDate);
  const weekdays = range(7).map(
    offset => weekdayCodes[(weekStartDay + offset) % 7],
  );

  // With no BYDAY the rule follows the start's weekday, also when that changes.
  function changeWeekdays(codes) {
    const days = weekdays.filter(code => codes.includes(code)).join();
    onChange(
      formatRule({ ...parts, BYDAY: days === startWeekday ? null : days }),
    );
  }

  return (
    <Stack>
      <SelectField
        icon="repeat"
        label={t('repeats.label')}
        emptyLabel={t('repeats.never')}
        error={error}
        options={[...patterns].filter(Boolean).map(rule => ({
          value: rule,
          label: describeRule({ t, format }, rule, startDate),
        }))}
        value={pattern}
        onChange={rule =>
          onChange(
            rule &&
              formatRule({
                ...parseRule(rule),
                ...pick(parts, 'COUNT', 'UNTIL'),
              }),
          )
        }
      />
      {parts.FREQ === 'WEEKLY' && (
        <ChoiceField
          isMultiple
          label={t('repeats.weekdays')}
          options={weekdays.map(code => ({
            value: code,
            label: format.toWeekday(getWeekdayDate(code)),
          }))}
          value={parts.BYDAY?.split(',') ?? [startWeekday]}
          onChange={changeWeekdays}
        />
      )}
      {value !== null && (
        <DateField
          isClearable
          label={t('repeats.lastDate')}
          hint={
            parts.COUNT
              ? t('repeats.times', { count: Number(parts.COUNT) })
              : t('repeats.lastDateHint')
          }
          value={lastDate}
          onChange={date => onChange(setRuleEnd(value, date))}
        />
      )}
    </Stack>
  );
};

export default RepeatField;
