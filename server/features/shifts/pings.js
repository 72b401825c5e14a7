import differenceBy from 'lodash/differenceBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { requireOwnShift } from './clockEvents.js';
import { flagShift } from './saveShift.js';

/** Stores each ping once, by its time. One taken after the end is dropped. */
export async function addPings(context) {
  const { orgStore, record: shift, body } = context;
  requireOwnShift(context, shift);
  const pings = uniqBy(body.pings ?? [body], 'at').filter(
    ping => !shift.clockOutAt || ping.at <= shift.clockOutAt,
  );
  const storedPings = await orgStore.locationPings.findAll({
    where: { shiftId: shift.id, at: { in: pings.map(ping => ping.at) } },
    fields: ['at'],
  });
  const newPings = differenceBy(pings, storedPings, 'at');
  await orgStore.locationPings.insertMany(
    newPings.map(ping => ({ ...ping, shiftId: shift.id })),
  );
  if (newPings.some(ping => ping.mocked)) {
    await flagShift(context, shift.id, 'mocked_location');
  }
  return body.pings
    ? { storedCount: newPings.length }
    : { ...body, shiftId: shift.id };
}
