// A record is `[key, values]`. The key names what it is, such as `shift <id>`.
import groupBy from 'lodash/groupBy.js';
import isMatch from 'lodash/isMatch.js';

async function readRecords({ store }) {
  const shifts = await store.shifts.findAll();
  const pings = await store.locationPings.findAll();
  const activities = await store.shiftActivities.findAll();
  const logs = await store.serviceLogs.findAll();
  const clockOuts = await store.auditEntries.findAll({
    where: { action: 'shift.clockOut' },
  });
  return [
    ...shifts.map(shift => [`shift ${shift.id}`, shift]),
    ...clockOuts.map(entry => [`clock-out ${entry.recordId}`, entry]),
    ...pings.map(ping => [`ping ${ping.shiftId} ${ping.at}`, ping]),
    ...activities.map(activity => [`activity ${activity.id}`, activity]),
    ...logs.map(log => [`log ${log.id}`, log]),
    ...logs.flatMap(log =>
      log.history
        .filter(entry => entry.action === 'submit')
        .map(() => [`submission ${log.id}`, log]),
    ),
  ];
}

/** Returns the keys at which the organization's records differ from the Map `expected`. */
export async function compareRecords(server, orgId, expected) {
  const stored = groupBy(
    await server.runtime.transact(orgId, readRecords),
    ([key]) => key,
  );
  const expectedKeys = [...expected.keys()];
  const hasChanged = key =>
    stored[key]?.some(([, values]) => !isMatch(values, expected.get(key)));
  return {
    lost: expectedKeys.filter(key => !stored[key]),
    doubled: Object.keys(stored).filter(
      key => stored[key].length > 1 || !expected.has(key),
    ),
    changed: expectedKeys.filter(hasChanged),
  };
}
