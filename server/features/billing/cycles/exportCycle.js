// The files are made once and stored, so that a later download has the same
// bytes whatever has changed since.
import keyBy from 'lodash/keyBy.js';
import { toTestCopy } from '../../../../rules/billing/claimFile.js';
import { toDollarText } from '../../../../rules/billing/money.js';
import { createCsvStreamResponse } from '../../../http/csv.js';
import { FileResponse } from '../../../http/FileResponse.js';
import {
  readEncryptedFile,
  writeEncryptedFile,
} from '../../../store/encryptedFiles.js';
import { acquireBillingLock } from '../lockedPeriods.js';
import { createClaimExport } from './claimExport.js';
import { readClientLines } from './clientLines.js';
import { adjustDuplicateLines } from './duplicateLines.js';
import { requireCycleStatus, updateCycle } from './lockCycle.js';
import { requireUnchanged } from './requireUnchanged.js';
import { readClaimClients } from './subscribers.js';

const contentTypes = {
  csv: 'text/csv; charset=utf-8',
  '837p': 'text/plain; charset=utf-8',
};

const csvColumns = {
  service_date: ({ line }) => line.serviceDate,
  client: ({ client }) => client.displayName,
  medicaid_id: ({ client }) => client.medicaidId,
  payer: ({ payer }) => payer?.name,
  authorization: ({ authorization }) => authorization?.number,
  service: ({ service }) => service.name,
  procedure_code: ({ line, service }) => line.procedureCode ?? service.code,
  modifiers: ({ line }) => line.modifiers,
  minutes: ({ line }) => line.minutes,
  unit: ({ line }) => line.unit,
  units: ({ line }) => line.units,
  rate: ({ line }) => line.rateCents && toDollarText(line.rateCents),
  amount: ({ line }) => line.rateCents && toDollarText(line.amountCents),
  claim_id: ({ claimId }) => claimId,
  visit_id: ({ line }) => line.shiftId,
};

/** Yields the CSV's rows, and adds each client's claims to `claims` on the way. */
async function* generateCsvRows(clientLines, claims, lookups) {
  yield Object.keys(csvColumns);
  for await (const { client, lines } of clientLines) {
    const claimIds = claims.addClient(client, lines);
    for (const line of lines) {
      const source = {
        line,
        client,
        payer: lookups.payers[line.payerId],
        service: lookups.services[line.serviceId],
        authorization: lookups.authorizations[line.authorizationId],
        claimId: claimIds.get(line),
      };
      yield Object.values(csvColumns).map(getCell => getCell(source));
    }
  }
}

export async function readLookups({ store }) {
  const readById = async (repository, fields) =>
    keyBy(await repository.findAll({ fields }), 'id');
  return {
    payers: await readById(store.payers),
    services: await readById(store.services),
    authorizations: await readById(store.authorizations, ['number']),
  };
}

async function buildFiles(context, cycle) {
  const filter = { cycleId: cycle.id };
  const billedClients = await context.orgStore.billingLines.aggregate({
    where: filter,
    groupBy: ['clientId'],
  });
  const clients = await readClaimClients(
    context,
    billedClients.map(row => row.clientId),
  );
  const lookups = await readLookups(context);
  const claims = await createClaimExport(context, lookups);
  const { fileName, body } = createCsvStreamResponse(
    `billing-${cycle.periodStart}-${cycle.periodEnd}.csv`,
    generateCsvRows(readClientLines(context, clients, filter), claims, lookups),
  );
  const bytes = Buffer.concat(await body.toArray());
  return [
    { format: 'csv', fileName, bytes, amountCents: cycle.totalCents },
    ...claims.listFiles(cycle),
  ];
}

export async function saveFile({ store, runtime }, cycle, { bytes, ...file }) {
  const storagePath = await writeEncryptedFile(runtime, store.orgId, bytes);
  return store.billingFiles.insert({ ...file, cycleId: cycle.id, storagePath });
}

export async function exportCycle(context) {
  const { record: cycle } = context;
  if (cycle.status === 'exported') {
    return cycle;
  }
  requireCycleStatus(cycle, 'locked');
  await acquireBillingLock(context);
  await requireUnchanged(context, cycle);
  await adjustDuplicateLines(context, cycle);
  for (const file of await buildFiles(context, cycle)) {
    await saveFile(context, cycle, file);
  }
  return updateCycle(context, { status: 'exported' }, { action: 'export' });
}

export async function downloadBillingFile({ store, runtime, record, query }) {
  const { storagePath } = await store.billingFiles.get(record.id, {
    fields: ['storagePath'],
  });
  const bytes = await readEncryptedFile(runtime, storagePath);
  const isTestCopy = query.testCopy && record.format === '837p';
  return new FileResponse({
    fileName: isTestCopy ? `test-${record.fileName}` : record.fileName,
    contentType: contentTypes[record.format],
    body: isTestCopy ? toTestCopy(bytes.toString()) : bytes,
  });
}
