import countBy from 'lodash/countBy.js';
import partition from 'lodash/partition.js';
import { getRecentPeriod } from '../../../../rules/periods.js';
import { createDateRangeSchema } from '../../../../rules/schemas/common.js';
import { parseInput } from '../../../http/requestInput.js';
import { getLocale } from '../../../translations.js';
import { DEFAULT_PERIOD_DAYS, describeFigures } from './describeFigures.js';
import { createExcerpt, createExcerptParts } from './excerptParts.js';
import { findPeriodRecords } from './findPeriodRecords.js';
import { writeParts } from './writeParts.js';
import { writeSummaryText } from './writeSummaryText.js';

const periodSchema = createDateRangeSchema();
const NO_RECORDS = { serviceLog: 0, caseNote: 0, incident: 0, form: 0 };

function readPeriod({ body, today, translate }) {
  const { from, to } = getRecentPeriod(body.to ?? today, DEFAULT_PERIOD_DAYS);
  return parseInput(periodSchema, { from: body.from ?? from, to }, translate);
}

const loadInput = async (context, clientId, period) => ({
  client: await context.store.clients.get(clientId),
  figures: await describeFigures(context, clientId, period),
  records: await findPeriodRecords(context, clientId, period),
});

export async function summarizeProgress(context) {
  const { transact, openModel, actor, organization, body } = context;
  const { clientId } = body;
  const { language } = actor;
  const period = readPeriod(context);
  const { client, figures, records } = await transact(each =>
    loadInput(each, clientId, period),
  );
  // Every reviewer can read a saved summary, so these stay out of its text.
  const [confidentialRecords, sharedRecords] = partition(
    records,
    'isConfidential',
  );
  const writtenRecords = sharedRecords.filter(record => record.text);
  const runTask = openModel(client);
  const parts = runTask
    ? await writeParts(writtenRecords, {
        runTask,
        language,
        clientName: client.displayName,
      })
    : createExcerptParts(writtenRecords, organization.weekStartDay);
  const result = {
    ...period,
    clientId,
    language,
    usedModel: Boolean(runTask),
    recordCounts: { ...NO_RECORDS, ...countBy(sharedRecords, 'type') },
    figures,
    parts,
    confidentialExcerpts: confidentialRecords
      .filter(record => record.text)
      .map(createExcerpt),
  };
  context.annotateAudit({ clientId });
  return {
    ...result,
    summary: writeSummaryText(getLocale(context), result),
  };
}
