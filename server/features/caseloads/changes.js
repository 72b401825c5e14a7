import max from 'lodash/max.js';
import min from 'lodash/min.js';
import pick from 'lodash/pick.js';
import { canExtendCaseload } from '../../../rules/accessChanges.js';
import {
  coversPeriod,
  isCaseloadActive,
  isCaseloadCancelled,
} from '../../../rules/caseloads.js';
import { addDays } from '../../../rules/time.js';
import {
  FieldError,
  ForbiddenError,
  NotFoundError,
} from '../../http/errors.js';
import { extractChanges } from '../../http/patch.js';
import { auditLinks, countLinkChanges, planLinks, saveLinks } from './links.js';
import {
  createActiveCaseloadFilter,
  createUnendedCaseloadFilter,
  listClientIds,
} from './queries.js';

async function checkAssignee({ store, actor }, staffId, field) {
  const member = await store.staff.get(staffId, { fields: ['role', 'active'] });
  if (member.role === 'signer') {
    throw new FieldError(field, 'signer_caseload');
  }
  if (!member.active) {
    throw new FieldError(field, 'member_deactivated');
  }
  if (!canExtendCaseload(actor, staffId)) {
    throw new ForbiddenError('own_caseload');
  }
}

/** Returns a checked link for each of `clientIds`. */
async function buildLinks(context, clientIds, values) {
  const { store, today } = context;
  const link = { role: 'primary', startDate: today, ...values };
  const visibleCount = await store.clients.count({ id: { in: clientIds } });
  if (visibleCount < clientIds.length) {
    throw new NotFoundError();
  }
  await checkAssignee(context, link.staffId, 'staffId');
  if (link.endDate && link.endDate < link.startDate) {
    throw new FieldError('endDate', 'end_before_start');
  }
  return clientIds.map(clientId => ({ ...link, clientId }));
}

/** Returns the new link, or the stored one that already covers its period. */
export async function createCaseload(context) {
  const { store, body } = context;
  const [link] = await buildLinks(context, [body.clientId], body);
  await saveLinks(context, await planLinks(store, [link]));
  const storedLinks = await store.caseloads.findAll({
    where: pick(link, 'staffId', 'clientId'),
  });
  return storedLinks.find(stored => coversPeriod(stored, link));
}

export async function assignClients(context) {
  const { clientIds, ...values } = context.body;
  const links = await buildLinks(context, [...new Set(clientIds)], values);
  const plan = await planLinks(context.store, links);
  await saveLinks(context, plan);
  const assigned = countLinkChanges(plan);
  return { assigned, unchanged: links.length - assigned };
}

/** Ending a caseload on the day before its start cancels it. */
export function updateCaseload({ store, actor, record, body, annotateAudit }) {
  const changes = extractChanges(record, body);
  const link = { ...record, ...changes };
  if (link.endDate && link.endDate < addDays(link.startDate, -1)) {
    throw new FieldError('endDate', 'end_before_start');
  }
  if (!coversPeriod(record, link) && !canExtendCaseload(actor, link.staffId)) {
    throw new ForbiddenError('own_caseload');
  }
  annotateAudit({ staffId: link.staffId });
  return store.caseloads.update(record.id, changes);
}

/** Ends the other links that give the staff member of `link` its client today. */
async function endOverlappingLinks(context, link) {
  const { store, today } = context;
  const where = {
    id: { ne: link.id },
    ...pick(link, 'staffId', 'clientId'),
    ...createActiveCaseloadFilter(today),
  };
  const links = await store.caseloads.findAll({ where });
  await store.caseloads.updateMany(
    links.map(({ id }) => ({ id, endDate: addDays(today, -1) })),
    ['endDate'],
  );
  await auditLinks(context, 'caseload.end', links);
}

/** The link is kept, since it authorizes the work that was done under it. */
export async function endCaseload(context) {
  const { store, record: link, today } = context;
  const lastDate = addDays(max([today, link.startDate]), -1);
  context.annotateAudit({ staffId: link.staffId });
  if (isCaseloadActive(link, today)) {
    await endOverlappingLinks(context, link);
  }
  return store.caseloads.update(link.id, {
    endDate: min([link.endDate, lastDate]),
  });
}

/** Each link ends on the day before the colleague's link starts. */
export async function transferCaseload(context) {
  const { store, body, today } = context;
  const { fromStaffId, toStaffId, startDate = today } = body;
  await store.staff.get(fromStaffId, { fields: [] });
  if (fromStaffId === toStaffId) {
    throw new FieldError('toStaffId', 'same_staff');
  }
  await checkAssignee(context, toStaffId, 'toStaffId');
  await store.acquireLock('caseloads');
  const unendedLinks = await store.caseloads.findAll({
    where: { staffId: fromStaffId, ...createUnendedCaseloadFilter(startDate) },
    forUpdate: true,
  });
  const oldLinks = unendedLinks.filter(link => !isCaseloadCancelled(link));
  const getTransferDate = link => max([link.startDate, startDate]);
  const newLinks = oldLinks.map(link => ({
    staffId: toStaffId,
    clientId: link.clientId,
    role: link.role,
    startDate: getTransferDate(link),
    endDate: link.endDate,
  }));
  await saveLinks(context, await planLinks(store, newLinks));
  await store.caseloads.updateMany(
    oldLinks.map(link => ({
      id: link.id,
      endDate: addDays(getTransferDate(link), -1),
    })),
    ['endDate'],
  );
  await auditLinks(context, 'caseload.transfer', oldLinks);
  const clientIds = listClientIds(oldLinks);
  const result = { moved: clientIds.length };
  await context.emitEvent('caseload.transferred', {
    fromStaffId,
    toStaffId,
    clientIds,
    startDate,
    result,
  });
  return result;
}
