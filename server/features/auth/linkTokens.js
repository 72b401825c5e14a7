// A link token is the organization's id followed by 32 random bytes. Only its
// hash is stored.
import { createHash, randomBytes } from 'node:crypto';
import { parse as parseUuid, stringify as stringifyUuid } from 'uuid';
import { addMinutes } from '../../../rules/time.js';
import { FieldError } from '../../http/errors.js';

export const hashText = text => createHash('sha256').update(text).digest('hex');

export async function createLinkToken(
  { orgStore, now },
  { purpose, subjectId, lifetimeMinutes },
) {
  const bytes = Buffer.concat([parseUuid(orgStore.orgId), randomBytes(32)]);
  const token = bytes.toString('base64url');
  await orgStore.linkTokens.insert({
    purpose,
    subjectId,
    tokenHash: hashText(token),
    expiresAt: addMinutes(now, lifetimeMinutes),
  });
  return token;
}

/** Returns the organization to open a transaction in, or null if malformed. */
export function readLinkOrgId(token) {
  try {
    return stringifyUuid(Buffer.from(token, 'base64url'));
  } catch {
    return null;
  }
}

/** Returns the token's row, expired or not, or null. */
export const findLinkToken = ({ orgStore }, purpose, token) =>
  orgStore.linkTokens.find(
    { purpose, tokenHash: hashText(token) },
    { forUpdate: true },
  );

/** Returns the `subjectId` of a live token, or throws a 400. */
export async function getLinkSubjectId(context, purpose, token) {
  const link = await findLinkToken(context, purpose, token);
  if (!link || link.expiresAt <= context.now) {
    throw new FieldError('token', 'link_invalid');
  }
  return link.subjectId;
}

export const revokeLinkTokens = ({ orgStore }, purpose, subjectId) =>
  orgStore.linkTokens.removeWhere({ purpose, subjectId });
