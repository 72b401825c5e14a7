import sortBy from 'lodash/sortBy.js';
import { FieldError } from '../../../http/errors.js';
import {
  createDayRangeFilter,
  createRangeFilter,
} from '../../../store/filters.js';
import {
  findCompletedForms,
  formTextFields,
  writeFormText,
} from '../filledForms.js';

const MAX_RECORD_COUNT = 2000;

/** Where each type of record keeps its prose. */
export const proseLocations = {
  serviceLog: { table: 'serviceLogs', textFields: ['narrative'] },
  caseNote: { table: 'caseNotes', textFields: ['body'] },
  incident: { table: 'incidents', textFields: ['narrative', 'followUp'] },
};

// A summary of summaries would count the same events twice.
const extraFilters = { caseNote: { type: 'case_note' } };
const extraFields = { incident: ['excludedStaffIds'] };

async function findSubmittedRecords({ store }, type, clientId, period) {
  const { table, textFields } = proseLocations[type];
  const records = await store[table].findAll({
    where: {
      clientId,
      submittedAt: { ne: null },
      voidedAt: null,
      ...createRangeFilter('serviceDate', period),
      ...extraFilters[type],
    },
    fields: ['serviceDate', ...textFields, ...(extraFields[type] ?? [])],
    sort: 'serviceDate',
    limit: MAX_RECORD_COUNT + 1,
  });
  return records.map(record => ({
    type,
    id: record.id,
    date: record.serviceDate,
    isConfidential: record.excludedStaffIds?.length > 0,
    text: textFields
      .map(field => record[field])
      .join('\n')
      .trim(),
  }));
}

async function findFormRecords(context, clientId, period) {
  const forms = await findCompletedForms(context, {
    where: {
      clientId,
      voidedAt: null,
      ...createDayRangeFilter(
        'submittedAt',
        period,
        context.organization.timezone,
      ),
    },
    fields: formTextFields,
    limit: MAX_RECORD_COUNT + 1,
  });
  return forms.map(form => ({ ...form, text: writeFormText(context, form) }));
}

/**
 * Returns the records that the caller may read, by date, as
 * `{ type, id, date, text }`. An incident that is kept from someone whom it
 * involves `isConfidential`.
 */
export async function findPeriodRecords(context, clientId, period) {
  const records = await findFormRecords(context, clientId, period);
  for (const type of Object.keys(proseLocations)) {
    records.push(
      ...(await findSubmittedRecords(context, type, clientId, period)),
    );
  }
  if (records.length > MAX_RECORD_COUNT) {
    throw new FieldError('to', 'too_many_to_summarize', {
      limit: MAX_RECORD_COUNT,
    });
  }
  return sortBy(records, 'date');
}
