// A part is `{ from, to, recordCount, statements }`, and a statement is
// `{ text, isExcerpt, citation, unsupportedDetails }`.
import groupBy from 'lodash/groupBy.js';
import orderBy from 'lodash/orderBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { getWeekStart } from '../../../../rules/time.js';
import { splitText } from '../model/splitText.js';
import { collapseWhitespace } from '../quotes.js';

const EXCERPT_BYTES = 240;
const LOG_EXCERPTS_PER_PART = 3;

export const citeRecord = (
  { type, id, date, title, signatureStatus },
  quote,
) => ({
  type,
  recordId: id,
  date,
  title,
  signatureStatus,
  quote,
});

export function createExcerpt(record) {
  const quote = splitText(record.text, EXCERPT_BYTES)[0].trim();
  return {
    text: collapseWhitespace(quote),
    isExcerpt: true,
    citation: citeRecord(record, quote),
    unsupportedDetails: [],
  };
}

/** Quotes the start of every record, but of the logs only the fullest few. */
export function listExcerpts(records) {
  const logs = records.filter(record => record.type === 'serviceLog');
  const quotedLogs = orderBy(uniqBy(logs, 'text'), 'text.length', 'desc').slice(
    0,
    LOG_EXCERPTS_PER_PART,
  );
  return records
    .filter(
      record => record.type !== 'serviceLog' || quotedLogs.includes(record),
    )
    .map(createExcerpt);
}

export const createPart = (records, statements) => ({
  from: records[0].date,
  to: records.at(-1).date,
  recordCount: uniqBy(records, 'id').length,
  citedRecordCount: uniqBy(statements, 'citation.recordId').length,
  statements,
});

/** Returns a part of excerpts for each week that has `records`. */
export const createExcerptParts = (records, weekStartDay) =>
  Object.values(
    groupBy(records, ({ date }) => getWeekStart(date, weekStartDay)),
  ).map(weekRecords => createPart(weekRecords, listExcerpts(weekRecords)));
