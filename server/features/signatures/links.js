import { MINUTES_PER_DAY } from '../../../rules/time.js';
import {
  createLinkToken,
  hashText,
  revokeLinkTokens,
} from '../auth/linkTokens.js';

export const MAILED_LINK_DAYS = 14;

const PURPOSE_PREFIX = 'signing:';

/** `copy` downloads the finished PDF. Each other kind is a `method` of signing. */
const lifetimeMinutesByKind = {
  link: MAILED_LINK_DAYS * MINUTES_PER_DAY,
  copy: MAILED_LINK_DAYS * MINUTES_PER_DAY,
  in_person: 120,
  account: 120,
};

const anyPurpose = {
  in: Object.keys(lifetimeMinutesByKind).map(kind => PURPOSE_PREFIX + kind),
};

export const createSignerToken = (context, signerId, kind) =>
  createLinkToken(context, {
    purpose: PURPOSE_PREFIX + kind,
    subjectId: signerId,
    lifetimeMinutes: lifetimeMinutesByKind[kind],
  });

/** Without `kind`, it revokes every token of the signer. */
export const revokeSignerTokens = (context, signerId, kind) =>
  revokeLinkTokens(
    context,
    kind ? PURPOSE_PREFIX + kind : anyPurpose,
    signerId,
  );

/**
 * Returns `{ signerId, kind, expiresAt }` or null. It takes no lock: a resend holds
 * the workflow while it deletes tokens, so the opposite order would deadlock.
 */
export async function findSignerLink({ orgStore }, token) {
  const row = await orgStore.linkTokens.find({
    purpose: anyPurpose,
    tokenHash: hashText(token),
  });
  return (
    row && {
      signerId: row.subjectId,
      kind: row.purpose.slice(PURPOSE_PREFIX.length),
      expiresAt: row.expiresAt,
    }
  );
}
