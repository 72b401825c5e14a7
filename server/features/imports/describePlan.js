import pick from 'lodash/pick.js';
import { countLinkChanges } from '../caseloads/links.js';

const MAX_LISTED_COUNT = 1000;

const describeEntry = ({ number, record, isNew, changedFields }) => ({
  row: number,
  action: isNew ? 'create' : 'update',
  changedFields,
  ...pick(record, 'displayName', 'dob', 'medicaidId', 'email', 'role'),
  address: record.addresses?.[0],
});

/** Returns the reply to an import or its preview, in the caller's language. */
export function describePlan(translate, roster, plan) {
  const getLabel = field => translate(`imports.fields.${field}`);
  const findHeader = field =>
    roster.columns.find(column => column.field === field)?.header;
  const getColumnName = field =>
    findHeader(field) ||
    (field === 'displayName' && findHeader('firstName')) ||
    getLabel(field);
  const describeProblem = ({ row, field, code, params }) => ({
    row,
    column: field ? getColumnName(field) : null,
    message: translate(`imports.problems.${code}`, params),
  });
  const changedEntries = plan.entries.filter(
    entry => entry.isNew || entry.changedFields.length > 0,
  );

  return {
    created: plan.creates.length,
    updated: plan.updates.length,
    unchanged: plan.entries.length - changedEntries.length,
    caseloads: countLinkChanges(plan.caseloads),
    problemCount: plan.problems.length,
    problems: plan.problems.slice(0, MAX_LISTED_COUNT).map(describeProblem),
    changes: changedEntries.slice(0, MAX_LISTED_COUNT).map(describeEntry),
    ...pick(roster, 'sheet', 'sheets', 'columns'),
    fields: roster.fieldNames.map(name => ({ name, label: getLabel(name) })),
  };
}
