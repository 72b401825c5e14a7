// Everything that a device needs to work the coming week with no connection.
import partition from 'lodash/partition.js';
import { ANY_STAFF } from '../../../rules/permissions.js';
import { isCancelled } from '../../../rules/shiftReview.js';
import { addDays, getStartOfDay } from '../../../rules/time.js';
import { findCaseloadClientIds } from '../caseloads/queries.js';
import { findOwnDrafts } from '../review/queries.js';
import { readSchedule } from '../schedule/occurrences.js';
import { serviceLogType } from '../serviceLogs/recordType.js';
import { OFFLINE_WINDOW_DAYS } from '../shifts/authorizeFieldWork.js';
import { attachActivities } from '../shifts/activities.js';

const faceSheetFields = [
  'displayName',
  'dob',
  'language',
  'programCodes',
  'addresses',
  'contacts',
  'allergies',
  'alerts',
  'communication',
];

/** An admin's device gets only the clients whom that admin works with. */
async function findFaceSheets({ store, orgStore, actor, today }, visitedIds) {
  const caseloadIds = await findCaseloadClientIds(orgStore, actor.id, today);
  return store.clients.findAll({
    where: {
      or: [
        { id: { in: caseloadIds }, dischargedOn: null },
        { id: { in: visitedIds } },
      ],
    },
    fields: faceSheetFields,
    sort: 'searchText',
  });
}

async function findRecentShifts(context, fromDate) {
  const { store, actor, organization } = context;
  const since = getStartOfDay(fromDate, organization.timezone);
  const shifts = await store.shifts.findAll({
    where: {
      staffId: actor.id,
      or: [
        { effectiveEnd: { gte: since } },
        { logStatus: { in: ['none', 'draft'] } },
      ],
    },
    sort: 'effectiveStart',
  });
  return attachActivities(
    context,
    shifts.filter(shift => shift.logStatus === 'draft' || !isCancelled(shift)),
  );
}

async function readFieldData(context) {
  const { store, today } = context;
  const from = addDays(today, -1);
  const to = addDays(today, OFFLINE_WINDOW_DAYS);
  const [cancelledOccurrences, occurrences] = partition(
    await readSchedule(context, { from, to }),
    each => each.cancelled && each.shifts.length === 0,
  );
  const shifts = await findRecentShifts(context, from);
  const clients = await findFaceSheets(context, [
    ...occurrences.flatMap(occurrence => occurrence.clientIds),
    ...shifts.map(shift => shift.clientId),
  ]);
  const fieldData = {
    from,
    to,
    occurrences,
    cancelledOccurrences,
    shifts,
    clients,
    serviceLogs: await findOwnDrafts(context, serviceLogType),
    services: await store.services.findAll({
      where: { active: true },
      sort: 'searchText',
    }),
    sites: await store.sites.findAll({ where: { active: true } }),
  };
  await context.emitEvent('fieldData.reading', { fieldData });
  return fieldData;
}

const fieldDataRoute = {
  method: 'GET',
  url: '/field-data',
  summary: "Read the caller's coming week, face sheets and unfinished work",
  permission: ANY_STAFF,
  handler: readFieldData,
};

export default { routes: [fieldDataRoute] };
