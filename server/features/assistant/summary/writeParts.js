import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import * as z from 'zod';
import { findUnsupportedDetails } from '../details/findUnsupportedDetails.js';
import { processInBatches } from '../model/batches.js';
import { splitText } from '../model/splitText.js';
import { findQuote } from '../quotes.js';
import {
  citeRecord,
  createExcerpt,
  createPart,
  listExcerpts,
} from './excerptParts.js';

const PART_BYTES = 7000;
const PIECE_BYTES = 3000;

const summaryTask = {
  name: 'summary',
  instructions: `Summarize these records for a case manager in at most 6 statements: progress, changes, concerns and every incident. Don't count or total anything.
Each statement is one sentence that rests on one record. Give that record's number, and a sentence copied exactly from it, in its own language, as the quote.`,
  schema: z.object({
    statements: z.array(
      z.object({
        recordNumber: z.number(),
        quote: z.string(),
        text: z.string(),
      }),
    ),
  }),
  maxTokens: 1200,
  getProse: reply =>
    reply.statements.map(statement => statement.text).join('\n'),
};

/** Returns null unless the quote stands in the record that the statement names. */
function verifyStatement({ recordNumber, quote, text }, records, clientName) {
  const record = records[recordNumber - 1];
  const exactQuote = record && text.trim() && findQuote(record.text, quote);
  if (!exactQuote) {
    return null;
  }
  return {
    text: text.trim(),
    isExcerpt: false,
    citation: citeRecord(record, exactQuote),
    unsupportedDetails: findUnsupportedDetails(text, [
      clientName,
      record.date,
      record.title,
      record.text,
    ]),
  };
}

async function writePart(records, { runTask, language, clientName }) {
  const reply = await runTask({
    ...summaryTask,
    language,
    data: {
      records: records.map((record, index) => ({
        number: index + 1,
        ...pick(record, 'type', 'date', 'title', 'signatureStatus', 'text'),
      })),
    },
  });
  const statements = reply.statements
    .map(statement => verifyStatement(statement, records, clientName))
    .filter(Boolean);
  if (statements.length === 0) {
    return createPart(records, listExcerpts(records));
  }
  // Whatever the model chose, no incident goes unmentioned.
  const citedIds = statements.map(({ citation }) => citation.recordId);
  const incidentExcerpts = records
    .filter(({ type, id }) => type === 'incident' && !citedIds.includes(id))
    .map(createExcerpt);
  return createPart(
    records,
    sortBy([...statements, ...incidentExcerpts], 'citation.date'),
  );
}

/** Has the model read every one of `records`, in as many parts as that takes. */
export function writeParts(records, options) {
  const pieces = records.flatMap(record =>
    splitText(record.text, PIECE_BYTES).map(text => ({ ...record, text })),
  );
  return processInBatches(pieces, PART_BYTES, batch =>
    writePart(batch, options),
  );
}
