import { canExportAllData } from '../../../rules/dataExport.js';
import { PUBLIC } from '../../../rules/permissions.js';
import { ForbiddenError } from '../../http/errors.js';
import { FileResponse } from '../../http/FileResponse.js';
import {
  createLinkToken,
  getLinkSubjectId,
  readLinkOrgId,
  revokeLinkTokens,
} from '../auth/linkTokens.js';
import { loadActor } from '../auth/loadActor.js';
import { listArchiveEntries } from './archiveEntries.js';
import { createZipStream } from './createZipStream.js';

const PURPOSE = 'data-export';
const LINK_LIFETIME_MINUTES = 5;

function requireFullAccess({ actor }) {
  if (!canExportAllData(actor)) {
    throw new ForbiddenError();
  }
}

/** The archive may be gigabytes, so a browser streams it to disk from a link. */
async function createExportLink(context) {
  requireFullAccess(context);
  const token = await createLinkToken(context, {
    purpose: PURPOSE,
    subjectId: context.actor.sessionId,
    lifetimeMinutes: LINK_LIFETIME_MINUTES,
  });
  return { url: `${context.parts.settings.publicUrl}/exports/${token}` };
}

/** Each page checks the session again, so revoking access ends a download. */
const createSessionTransactor = (runtime, session) => work =>
  runtime.transact(session.orgId, async context => {
    const caller = await loadActor(context, session);
    requireFullAccess(caller);
    const store = context.orgStore.scopeTo(caller.actor);
    return work({ ...context, ...caller, store });
  });

async function redeemLink(context, token) {
  const sessionId = await getLinkSubjectId(context, PURPOSE, token);
  await revokeLinkTokens(context, PURPOSE, sessionId);
  return sessionId;
}

async function downloadExport({ runtime, request, params: { token } }) {
  const orgId = readLinkOrgId(token);
  const sessionId = await runtime.transact(orgId, context =>
    redeemLink(context, token),
  );
  const transact = createSessionTransactor(runtime, { orgId, sessionId });
  const today = await transact(context => context.today);
  return new FileResponse({
    fileName: `kithline-export-${today}.zip`,
    contentType: 'application/zip',
    body: createZipStream(
      listArchiveEntries({ runtime, transact, log: request.log }),
    ),
  });
}

export default {
  routes: [
    {
      method: 'POST',
      url: '/exports',
      summary: "Make a link, valid once, to all of the organization's data",
      permission: 'organization-manage',
      audit: 'organization.export',
      handler: createExportLink,
    },
    {
      method: 'GET',
      url: '/exports/:token',
      summary: "Download the organization's records and files as a ZIP archive",
      permission: PUBLIC,
      handler: downloadExport,
    },
  ],
};
