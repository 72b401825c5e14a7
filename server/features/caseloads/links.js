import groupBy from 'lodash/groupBy.js';
import { coversPeriod } from '../../../rules/caseloads.js';
import { recordAudits } from '../audit/recordAudit.js';

export const getPairKey = link => `${link.staffId} ${link.clientId}`;

export const auditLinks = (context, action, links) =>
  recordAudits(
    context,
    links.map(({ id, clientId, staffId }) => ({
      action,
      recordId: id,
      clientId,
      details: { staffId },
    })),
  );

/**
 * Returns the `additions` among `links` that no stored link covers, and the
 * stored support links that become primary as `promotions`.
 */
export async function planLinks(store, links) {
  await store.acquireLock('caseloads');
  const staffIds = [...new Set(links.map(link => link.staffId))];
  const storedLinks = groupBy(
    await store.caseloads.findAll({
      where: { staffId: { in: staffIds } },
      fields: ['staffId', 'clientId', 'role', 'startDate', 'endDate'],
    }),
    getPairKey,
  );
  const additions = [];
  const promotions = [];
  for (const link of links) {
    const coveringLink = storedLinks[getPairKey(link)]?.find(stored =>
      coversPeriod(stored, link),
    );
    if (!coveringLink) {
      additions.push(link);
    } else if (coveringLink.role === 'support' && link.role === 'primary') {
      promotions.push(coveringLink);
    }
  }
  return { additions, promotions };
}

export async function saveLinks(context, { additions, promotions }) {
  const { store } = context;
  const ids = await store.caseloads.insertMany(additions);
  await store.caseloads.updateWhere(
    { id: { in: promotions.map(link => link.id) } },
    { role: 'primary' },
  );
  const addedLinks = additions.map((link, index) => ({
    ...link,
    id: ids[index],
  }));
  await auditLinks(context, 'caseload.create', addedLinks);
  await auditLinks(context, 'caseload.update', promotions);
}

export const countLinkChanges = ({ additions, promotions }) =>
  additions.length + promotions.length;
