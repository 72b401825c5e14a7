// What an aggregator would refuse in a visit, or would silently cut short.
import get from 'lodash/get.js';
import { countMinutes } from './time.js';

const nameRule = { maxLength: 30 };
const stateRule = { pattern: /^[A-Z]{2}$/ };
const zipRule = { pattern: /^\d{5}(\d{4})?$/ };

// Every listed field is required.
const commonFieldRules = {
  'staff.firstName': nameRule,
  'staff.lastName': nameRule,
  'client.state': stateRule,
  'client.zip': zipRule,
  'service.procedureCode': {},
};

const requirements = {
  none: { fields: { 'client.medicaidId': {} } },
  sandata: {
    minMinutes: 1,
    fields: {
      'client.medicaidId': { maxLength: 24, pattern: /^[A-Za-z\d]+$/ },
      'client.firstName': nameRule,
      'client.lastName': nameRule,
      'client.line1': { maxLength: 30 },
      'client.city': { maxLength: 30 },
      'staff.stateWorkerId': { maxLength: 9, pattern: /^[A-Za-z\d]+$/ },
      ...commonFieldRules,
    },
  },
  hhaexchange: {
    minMinutes: 1,
    maxMinutes: 25 * 60,
    fields: {
      'client.medicaidId': { maxLength: 64 },
      'client.line1': {},
      'client.city': {},
      'staff.dob': {},
      ...commonFieldRules,
    },
  },
};

function checkField(value, { maxLength = Infinity, pattern }) {
  if (!value) {
    return { code: 'missing' };
  }
  if (value.length > maxLength) {
    return { code: 'too_long', limit: maxLength };
  }
  return pattern && !pattern.test(value) ? { code: 'invalid' } : null;
}

function checkDuration(visit, { minMinutes = 0, maxMinutes = Infinity }) {
  const minutes = countMinutes(visit.start, visit.end);
  if (minutes < minMinutes) {
    return { code: 'no_duration' };
  }
  return minutes > maxMinutes
    ? { code: 'over_duration', limit: maxMinutes / 60 }
    : null;
}

/** Returns `{ field, code, limit? }` for each problem. `kind` names the aggregator. */
export function findVisitProblems(visit, kind = 'none') {
  const { fields, ...durationLimits } = requirements[kind];
  return [
    ...Object.entries(fields).map(([field, rule]) => ({
      field,
      ...checkField(get(visit, field), rule),
    })),
    {
      field: 'visit.duration',
      ...(!visit.isVoid && checkDuration(visit, durationLimits)),
    },
  ].filter(problem => problem.code);
}
