import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getPreviousQuarter,
  getQuarterToDate,
  getRecentPeriod,
} from '../../rules/periods';
import { createDateRangeSchema } from '../../rules/schemas/common';
import { validateInput } from '../../rules/validation';
import { useToday } from './useNow';

const periodSchema = createDateRangeSchema();

const presets = {
  thirtyDays: today => getRecentPeriod(today, 30),
  ninetyDays: today => getRecentPeriod(today, 90),
  year: today => getRecentPeriod(today, 365),
  thisQuarter: getQuarterToDate,
  previousQuarter: getPreviousQuarter,
};

function getInitialName(presetNames, period, today) {
  if (!periodSchema.safeParse(period).success) {
    return presetNames[0];
  }
  return (
    presetNames.find(name => isEqual(presets[name](today), period)) ?? 'custom'
  );
}

/**
 * The state of a `PeriodPicker`. It starts at `from` and `to` if they are valid,
 * or else at the first preset. `error` is set while `period` is invalid.
 */
export function usePeriodChoice(presetNames, { from, to } = {}) {
  const { t } = useTranslation();
  const today = useToday();
  const [name, setName] = useState(() =>
    getInitialName(presetNames, { from, to }, today),
  );
  const [customPeriod, setCustomPeriod] = useState({ from, to });
  const period = name === 'custom' ? customPeriod : presets[name](today);
  const { fields } = validateInput(periodSchema, period, t);
  return {
    names: [...presetNames, 'custom'],
    name,
    period,
    error: fields?.from ?? fields?.to,
    setCustomPeriod,
    selectName(newName) {
      setCustomPeriod(period);
      setName(newName);
    },
  };
}
