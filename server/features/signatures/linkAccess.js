import { toLocalDate } from '../../../rules/time.js';
import { hasExpired, isPendingSigner } from '../../../rules/workflows.js';
import { HttpError } from '../../http/errors.js';
import { getLocale } from '../../translations.js';
import { readLinkOrgId } from '../auth/linkTokens.js';
import { findSignerLink } from './links.js';
import { lockSigning } from './signers.js';

/** Returns what the signer's page needs to show `state`. It has no messages of its own. */
export const describeState = (translate, state) => ({
  state,
  language: translate.lng,
  texts: translate('signing.page', { returnObjects: true }),
});

function createLinkError(status, translate, state) {
  const details = describeState(translate, state);
  const { title, message } = details.texts.states[state];
  return new HttpError(status, `link_${state}`, {
    details: { ...details, message: `${title}. ${message}` },
  });
}

async function lockLink(context, token) {
  const link = await findSignerLink(context, token);
  if (!link) {
    return null;
  }
  const signing = await lockSigning(context, link.signerId);
  // A resend may have revoked the token while this waited for the lock.
  const isRevoked = !(await findSignerLink(context, token));
  return isRevoked || signing.signer.userActive === false
    ? null
    : { ...signing, link };
}

/**
 * Makes a public route's handler from `handle(context, signing)`, which runs with
 * the workflow locked, and only for a live link. `context.locale` is the signer's.
 */
export const createLinkHandler = handle => async requestContext => {
  const { runtime, params, query, body, request } = requestContext;
  const chosenLanguage = (body ?? query).language;
  const createUnknownError = () =>
    createLinkError(
      404,
      runtime.getTranslator(chosenLanguage ?? requestContext.translate.lng),
      'unknown',
    );
  const orgId = readLinkOrgId(params.token);
  if (!orgId) {
    throw createUnknownError();
  }

  return runtime.transact(orgId, async context => {
    const signing = await lockLink(context, params.token);
    if (!signing) {
      throw createUnknownError();
    }
    const { workflow, signer, link } = signing;
    const organization = await context.orgStore.organizations.get(orgId);
    const locale = getLocale(
      { runtime, organization },
      chosenLanguage ?? signer.language,
    );
    const today = toLocalDate(context.now, organization.timezone);
    if (workflow.voidedAt) {
      throw createLinkError(409, locale.translate, 'voided');
    }
    if (
      link.expiresAt <= context.now ||
      (isPendingSigner(signer) && hasExpired(workflow, today))
    ) {
      throw createLinkError(409, locale.translate, 'expired');
    }
    return handle(
      Object.assign(context, { organization, locale, body, request }),
      signing,
    );
  });
};
