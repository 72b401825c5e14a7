import keyBy from 'lodash/keyBy.js';
import pick from 'lodash/pick.js';
import { ConflictError } from '../../../http/errors.js';
import { createClaimExport } from './claimExport.js';
import { readClientLines } from './clientLines.js';
import { readLookups, saveFile } from './exportCycle.js';
import { updateCycle } from './lockCycle.js';
import { readClaimClients } from './subscribers.js';

/** Writes the claims of `file` again, in their first order so that they keep their ids. */
async function rebuildFile(context, cycle, file) {
  const { claimSeries, clientIds } = await context.store.billingFiles.get(
    file.id,
    { fields: ['claimSeries', 'clientIds'] },
  );
  const clientsById = keyBy(await readClaimClients(context, clientIds), 'id');
  const claims = await createClaimExport(
    context,
    await readLookups(context),
    claimSeries,
  );
  const clientLines = readClientLines(
    context,
    clientIds.map(id => clientsById[id]),
    pick(file, 'cycleId', 'payerId'),
  );
  for await (const { client, lines } of clientLines) {
    claims.addClient(client, lines);
  }
  return claims.listFiles(cycle)[0];
}

/**
 * Supersedes an 837P that its payer refused as a whole. The new file has the same
 * claims, with the profile, payer, clients and authorization numbers as they are now.
 */
export async function replaceClaimFile(context) {
  const { store, record: file, body, now } = context;
  if (file.format !== '837p' || file.replacedAt) {
    throw new ConflictError('wrong_status');
  }
  const cycle = await store.billingCycles.getForUpdate(file.cycleId);
  await store.billingFiles.update(file.id, { replacedAt: now });
  await updateCycle(
    { ...context, record: cycle },
    {},
    { action: 'replace_file', reason: body.reason },
  );
  context.annotateAudit({ cycleId: cycle.id, replacedFileId: file.id });
  return saveFile(context, cycle, await rebuildFile(context, cycle, file));
}
