import isEmpty from 'lodash/isEmpty.js';
import moment from 'moment-timezone';
import { createCsvStreamResponse } from '../../http/csv.js';
import { readPages } from '../../store/readPages.js';
import { listEntries } from './entries.js';

const cellReaders = {
  time: (entry, timeZone) =>
    moment(new Date(entry.createdAt)).tz(timeZone).format(),
  person: entry => entry.staffName,
  action: entry => entry.description,
  client: entry => entry.clientName,
  subject: entry => entry.subjectName,
  fields: entry => entry.fields.join(' '),
  details: entry => (isEmpty(entry.details) ? '' : entry.details),
  actionCode: entry => entry.action,
  recordId: entry => entry.recordId,
};

async function* readRows({ transact, translate, organization, query }) {
  yield Object.keys(cellReaders).map(name => translate(`auditExport.${name}`));
  const listPage = page =>
    transact(context => listEntries(context, { ...query, ...page }));
  for await (const entry of readPages(listPage)) {
    yield Object.values(cellReaders).map(readCell =>
      readCell(entry, organization.timezone),
    );
  }
}

export function exportEntries(context) {
  context.annotateAudit(context.query);
  return createCsvStreamResponse(
    `audit-${context.today}.csv`,
    readRows(context),
  );
}
