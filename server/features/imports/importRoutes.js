import { CLIENT_IMPORT, STAFF_IMPORT } from '../../../rules/permissions.js';
import {
  importQuerySchema,
  staffImportQuerySchema,
} from '../../../rules/schemas/imports.js';
import { HttpError } from '../../http/errors.js';
import { readUpload } from '../documents/readUpload.js';
import { clientRoster } from './clientRoster.js';
import { describePlan } from './describePlan.js';
import { parseInChildProcess } from './parsing/parseInChildProcess.js';
import { planImport } from './planImport.js';
import { readProgress, trackProgress } from './progress.js';
import { savePlan } from './savePlan.js';
import { staffRoster } from './staffRoster.js';

async function applyRoster(context, rosterType, roster) {
  const { store, query, translate } = context;
  // Two imports at once would each miss the other's new records.
  await store.acquireLock('imports');
  const plan = await planImport(context, rosterType, roster.rows);
  const result = describePlan(translate, roster, plan);
  context.annotateAudit({
    dryRun: query.dryRun,
    created: result.created,
    updated: result.updated,
  });
  if (query.dryRun) {
    return result;
  }
  if (result.problemCount > 0) {
    throw new HttpError(400, 'import_problems', {
      params: { count: result.problemCount },
      details: { created: 0, updated: 0, problems: result.problems },
    });
  }
  await savePlan(context, rosterType, plan);
  return result;
}

async function importRoster(
  { request, actor, query, today, transactAndFinish },
  rosterType,
) {
  const { bytes } = await readUpload(request);
  const roster = await parseInChildProcess({
    bytes,
    today,
    kind: rosterType.kind,
    sheet: query.sheet,
    columns: query.columns,
  });
  return trackProgress(actor, reportProgress =>
    transactAndFinish(context =>
      applyRoster({ ...context, reportProgress }, rosterType, roster),
    ),
  );
}

export const importRoutes = [
  {
    method: 'POST',
    url: '/imports/clients',
    summary: 'Import or preview clients from the CSV or XLSX part `file`',
    permission: CLIENT_IMPORT,
    query: importQuerySchema,
    audit: 'import.clients',
    transaction: false,
    handler: context => importRoster(context, clientRoster),
  },
  {
    method: 'POST',
    url: '/imports/staff',
    summary: 'Import or preview staff from the CSV or XLSX part `file`',
    permission: STAFF_IMPORT,
    query: staffImportQuerySchema,
    audit: 'import.staff',
    transaction: false,
    handler: context => importRoster(context, staffRoster),
  },
  {
    method: 'GET',
    url: '/imports/progress',
    summary: "Count the rows that the caller's running import has handled",
    permission: [CLIENT_IMPORT, STAFF_IMPORT],
    handler: readProgress,
  },
];
