import kebabCase from 'lodash/kebabCase.js';
import { createClaimFile } from '../../../../rules/billing/claimFile.js';
import { buildClaims } from '../../../../rules/billing/claims.js';
import { payerIdFields } from '../../../../rules/schemas/billingSetup.js';
import { toLocalTime } from '../../../../rules/time.js';
import { ConflictError } from '../../../http/errors.js';

/** Collects a cycle's claims into one 837P for each payer. */
export async function createClaimExport(context, { payers, authorizations }) {
  const { store, organization, today, now } = context;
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
    const file = createClaimFile({
      profile,
      payer,
      controlNumber: earlierFileCount + batches.size + 1,
      date: today,
      time: toLocalTime(now, organization.timezone),
    });
    const batch = { payer, file, claimCount: 0, amountCents: 0 };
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
        batch.claimCount += 1;
        batch.amountCents += claim.amountCents;
        claim.serviceLines
          .flatMap(serviceLine => serviceLine.sourceLines)
          .forEach(line => claimIds.set(line, claimId));
      }
      return claimIds;
    },

    listFiles: periodName =>
      [...batches.values()].map(({ payer, file, ...totals }) => ({
        ...totals,
        payerId: payer.id,
        format: '837p',
        fileName: `837p-${kebabCase(payer.name)}-${periodName}.txt`,
        bytes: Buffer.from(file.toText()),
      })),
  };
}
