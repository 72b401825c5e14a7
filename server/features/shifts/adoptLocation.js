import {
  findNearestPlace,
  hasCoordinates,
  isTooFar,
} from '../../../rules/location.js';
import { addressSchema } from '../../../rules/schemas/address.js';
import { createFlag, hasFlag, omitFlag } from '../../../rules/shiftFlags.js';
import { hasAdoptableFix } from '../../../rules/shiftReview.js';
import { ConflictError } from '../../http/errors.js';
import { deriveClientFields } from '../clients/queries.js';
import { requireReviewer } from './confirmation.js';
import { updateShift } from './saveShift.js';

/** A client with no address gets a blank one, to hold the coordinates. */
const listAddresses = ({ addresses }) =>
  addresses.length > 0 ? addresses : [addressSchema.parse({})];

/** Returns the client's unpinned addresses that `shift` can pin, with `index`. */
export async function findAdoptableAddresses({ orgStore }, shift) {
  const isAtUnknownPlace =
    hasFlag(shift, 'address_not_pinned') || hasFlag(shift, 'far_from_address');
  if (!isAtUnknownPlace || !hasAdoptableFix(shift)) {
    return [];
  }
  const client = await orgStore.clients.get(shift.clientId, {
    fields: ['addresses'],
  });
  return listAddresses(client)
    .map((address, index) => ({ ...address, index }))
    .filter(address => !hasCoordinates(address));
}

/** Unflags the client's unconfirmed visits that began at `address`. */
async function clearUnpinnedFlags(context, clientId, address) {
  const shifts = await context.orgStore.shifts.findAll({
    where: { clientId, status: 'flagged', confirmedAt: null },
    sort: 'id',
    forUpdate: true,
  });
  const locate = (lat, lng) =>
    lat === null ? null : findNearestPlace({ lat, lng }, [address]);
  for (const shift of shifts) {
    const clockIn = locate(shift.clockInLat, shift.clockInLng);
    if (!hasFlag(shift, 'address_not_pinned') || isTooFar(clockIn)) {
      continue;
    }
    // A clock-out that already has a distance was at one of the sites.
    const clockOut =
      shift.clockOutDistanceM === null
        ? locate(shift.clockOutLat, shift.clockOutLng)
        : null;
    await updateShift(context, shift, {
      flags: [
        ...omitFlag(shift, 'address_not_pinned'),
        ...(isTooFar(clockOut) ? [createFlag('clock_out_far')] : []),
      ],
      clockInDistanceM: clockIn.distanceM,
      clockOutDistanceM: clockOut?.distanceM,
    });
  }
}

/** Pins one of the client's addresses where the shift was clocked in. */
export async function adoptLocation(context) {
  const { orgStore, record: shift, body } = context;
  await requireReviewer(context, shift);
  const client = await orgStore.clients.getForUpdate(shift.clientId);
  const adoptable = await findAdoptableAddresses(context, shift);
  if (!adoptable.some(({ index }) => index === body.addressIndex)) {
    throw new ConflictError('location_not_adoptable');
  }
  const addresses = listAddresses(client);
  const pinned = {
    ...addresses[body.addressIndex],
    lat: shift.clockInLat,
    lng: shift.clockInLng,
  };
  const changes = { addresses: addresses.with(body.addressIndex, pinned) };
  await orgStore.clients.update(client.id, {
    ...changes,
    ...deriveClientFields({ ...client, ...changes }),
  });
  await clearUnpinnedFlags(context, client.id, pinned);
  return orgStore.shifts.get(shift.id);
}
