import kebabCase from 'lodash/kebabCase.js';
import { createClaimFile } from '../../../../rules/billing/claimFile.js';
import { buildClaims } from '../../../../rules/billing/claims.js';
import { payerIdFields } from '../../../../rules/schemas/billingSetup.js';
import { toLocalTime } from '../../../../rules/time.js';
import { ConflictError } from '../../../http/errors.js';

/**
 * Collects a cycle's claims into one 837P for each payer. For a corrected file,
 * `replacedSeries` is the `claimSeries` of the file that it replaces.
 */
export async function createClaimExport(context, lookups, replacedSeries) {
  const { store, organization, today, now } = context;
  const { payers, authorizations } = lookups;
  await store.acquireLock('claim-control-numbers');
  const profile = await store.billingProfiles.find({});
  const earlierFileCount = await store.billingFiles.count({ format: '837p' });
  const batches = new Map();

  function startBatch(payer) {
    if (!profile) {
      throw new ConflictError('billing_profile_missing');
    }
    if (!payerIdFields.every(field => payer[field])) {
      throw new ConflictError('payer_ids_missing', { name: payer.name });
    }
    const controlNumber = earlierFileCount + batches.size + 1;
    const claimSeries = replacedSeries ?? controlNumber;
    const file = createClaimFile({
      profile,
      payer,
      controlNumber,
      claimSeries,
      date: today,
      time: toLocalTime(now, organization.timezone),
    });
    const batch = {
      payer,
      file,
      nameSuffix: replacedSeries ? `-corrected-${controlNumber}` : '',
      claimSeries,
      clientIds: new Set(),
      claimCount: 0,
      amountCents: 0,
    };
    batches.set(payer.id, batch);
    return batch;
  }

  return {
    /** Adds one client's claims, and returns a Map from a line to its claim's id. */
    addClient(client, lines) {
      const claims = buildClaims(lines);
      if (claims.length > 0 && client.missingFields.length > 0) {
        throw new ConflictError('client_data_removed', {
          name: client.displayName,
        });
      }
      const claimIds = new Map();
      for (const claim of claims) {
        const batch =
          batches.get(claim.payerId) ?? startBatch(payers[claim.payerId]);
        const claimId = batch.file.addClaim(client.subscriber, {
          ...claim,
          authorizationNumber: authorizations[claim.authorizationId]?.number,
        });
        batch.clientIds.add(client.id);
        batch.claimCount += 1;
        batch.amountCents += claim.amountCents;
        claim.serviceLines
          .flatMap(serviceLine => serviceLine.sourceLines)
          .forEach(line => claimIds.set(line, claimId));
      }
      return claimIds;
    },

    listFiles: ({ periodStart, periodEnd }) =>
      [...batches.values()].map(({ payer, file, nameSuffix, ...values }) => ({
        ...values,
        clientIds: [...values.clientIds],
        payerId: payer.id,
        format: '837p',
        fileName: `837p-${kebabCase(payer.name)}-${periodStart}-${periodEnd}${nameSuffix}.txt`,
        bytes: Buffer.from(file.toText()),
      })),
  };
}
