// The files are made once and stored, so that a later download has the same
// bytes whatever has changed since.
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import { toDollarText } from '../../../../rules/billing/money.js';
import { createCsvResponse } from '../../../http/csv.js';
import { FileResponse } from '../../../http/FileResponse.js';
import {
  readEncryptedFile,
  writeEncryptedFile,
} from '../../../store/encryptedFiles.js';
import { createClaimExport } from './claimExport.js';
import { requireCycleStatus, updateCycle } from './lockCycle.js';
import { readClaimClients } from './subscribers.js';

const CLIENTS_PER_BATCH = 50;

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

/** Yields `{ client, lines }` for each client of `cycle`, in name order. */
async function* readClientLines(context, cycle) {
  const { orgStore } = context;
  const billedClients = await orgStore.billingLines.aggregate({
    where: { cycleId: cycle.id },
    groupBy: ['clientId'],
  });
  const clients = await readClaimClients(
    context,
    billedClients.map(row => row.clientId),
  );
  for (const batch of chunk(clients, CLIENTS_PER_BATCH)) {
    const lines = await orgStore.billingLines.findAll({
      where: { cycleId: cycle.id, clientId: { in: batch.map(({ id }) => id) } },
      sort: 'serviceDate',
    });
    const linesByClient = groupBy(lines, 'clientId');
    for (const client of batch) {
      yield { client, lines: linesByClient[client.id] };
    }
  }
}

async function buildFiles(context, cycle) {
  const { store } = context;
  const readById = async (repository, fields) =>
    keyBy(await repository.findAll({ fields }), 'id');
  const payers = await readById(store.payers);
  const services = await readById(store.services);
  const authorizations = await readById(store.authorizations, ['number']);
  const claims = await createClaimExport(context, { payers, authorizations });

  const rows = [Object.keys(csvColumns)];
  for await (const { client, lines } of readClientLines(context, cycle)) {
    const claimIds = claims.addClient(client, lines);
    for (const line of lines) {
      const source = {
        line,
        client,
        payer: payers[line.payerId],
        service: services[line.serviceId],
        authorization: authorizations[line.authorizationId],
        claimId: claimIds.get(line),
      };
      rows.push(Object.values(csvColumns).map(getCell => getCell(source)));
    }
  }
  const periodName = `${cycle.periodStart}-${cycle.periodEnd}`;
  const { fileName, body } = createCsvResponse(
    `billing-${periodName}.csv`,
    rows,
  );
  return [
    { format: 'csv', fileName, text: body, amountCents: cycle.totalCents },
    ...claims.listFiles(periodName),
  ];
}

export async function exportCycle(context) {
  const { store, runtime, record: cycle } = context;
  if (cycle.status === 'exported') {
    return cycle;
  }
  requireCycleStatus(cycle, 'locked');
  await store.acquireLock('claim-control-numbers');
  for (const { text, ...file } of await buildFiles(context, cycle)) {
    const bytes = Buffer.from(text);
    const storagePath = await writeEncryptedFile(runtime, store.orgId, bytes);
    await store.billingFiles.insert({
      ...file,
      cycleId: cycle.id,
      storagePath,
    });
  }
  return updateCycle(context, { status: 'exported' }, { action: 'export' });
}

export async function downloadBillingFile({ store, runtime, record }) {
  const { storagePath } = await store.billingFiles.get(record.id, {
    fields: ['storagePath'],
  });
  return new FileResponse({
    fileName: record.fileName,
    contentType: contentTypes[record.format],
    body: await readEncryptedFile(runtime, storagePath),
  });
}
