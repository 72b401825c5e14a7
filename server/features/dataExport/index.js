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
import { createArchiveStream } from './archive.js';

const PURPOSE = 'data-export';
const LINK_LIFETIME_MINUTES = 5;

function requireAdmin({ actor }) {
  if (actor.role !== 'admin') {
    throw new ForbiddenError();
  }
}

/** The archive may be gigabytes, so a browser streams it to disk from a link. */
async function createExportLink(context) {
  requireAdmin(context);
  const token = await createLinkToken(context, {
    purpose: PURPOSE,
    subjectId: context.actor.sessionId,
    lifetimeMinutes: LINK_LIFETIME_MINUTES,
  });
  return { url: `${context.parts.settings.publicUrl}/exports/${token}` };
}

async function downloadExport({ runtime, params: { token } }) {
  const orgId = readLinkOrgId(token);
  const caller = await runtime.transact(orgId, async context => {
    const sessionId = await getLinkSubjectId(context, PURPOSE, token);
    await revokeLinkTokens(context, PURPOSE, sessionId);
    return loadActor(context, { orgId, sessionId });
  });
  requireAdmin(caller);
  return new FileResponse({
    fileName: `kithline-export-${caller.today}.zip`,
    contentType: 'application/zip',
    body: createArchiveStream(runtime, orgId, caller.actor),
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
