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

/** The state of a `PeriodPicker`. `error` is set while `period` is invalid. */
export function usePeriodChoice(presetNames) {
  const { t } = useTranslation();
  const today = useToday();
  const [name, setName] = useState(presetNames[0]);
  const [customPeriod, setCustomPeriod] = useState(null);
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
