import { addMinutes } from '../../../rules/time.js';
import { waitForEvvStatus } from '../../../test/support/aggregators.js';
import { waitUntil } from '../../../test/support/waitUntil.js';

const findVisit = ({ visits, clients }, clientKey, daysAgo) =>
  visits.find(
    visit => visit.client === clients[clientKey] && visit.daysAgo === daysAgo,
  );

const waitForTransfers = ({ server, users }) =>
  waitUntil(() =>
    server.runtime.transact(
      users.admin.orgId,
      async ({ store }) => (await store.transferBatches.count()) === 0,
    ),
  );

async function returnLog({ users }, visit) {
  visit.log = await users.manager.ok.post(
    `/service-logs/${visit.log.id}/reject`,
    { reason: 'Please add how much prompting Marcus needed for each step.' },
  );
}

const requestCorrection = ({ worker, log }, values) =>
  worker.ok.post(`/shifts/${log.shiftId}/corrections`, values);

async function amendVisit({ users, clock }, visit) {
  const { shift } = visit.log;
  clock.setTime(addMinutes(shift.clockOutAt, 240));
  const { id } = await requestCorrection(visit, {
    clockInAt: addMinutes(shift.clockInAt, -20),
    reason: 'Ana needed help as soon as I arrived, so I clocked in late.',
  });
  await users.manager.ok.post(`/shifts/${shift.id}/corrections/${id}/confirm`);
}

async function rejectTransfer({ server, users: { manager } }, visit) {
  server.parts.aggregator.mode = 'refuse';
  await manager.ok.post(`/service-logs/${visit.log.id}/approve`);
  visit.log = await waitForEvvStatus(manager, visit.log, 'rejected');
  server.parts.aggregator.mode = 'accept';
}

/** Leaves every transfer finished, for the steps that follow. */
export default async function seedVisitExceptions(demo) {
  const lateVisit = findVisit(demo, 'linh', 2);
  await requestCorrection(lateVisit, {
    clockOutAt: addMinutes(lateVisit.occurrence.end, -30),
    reason: "Linh's father came home early, and I forgot to clock out.",
  });
  await returnLog(demo, findVisit(demo, 'marcus', 2));
  await amendVisit(demo, findVisit(demo, 'ana', 4));
  await waitForTransfers(demo);
  demo.clock.reset();
  await rejectTransfer(demo, findVisit(demo, 'jose', 2));
}
