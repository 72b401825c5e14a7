// Describes logs as visits, in the form that every aggregator's client takes.
import deburr from 'lodash/deburr.js';
import { isCancelled } from '../../../rules/shiftReview.js';
import { findByIds } from '../../store/findByIds.js';

export const visitLogFields = [
  'shiftId',
  'clientId',
  'staffId',
  'serviceId',
  'voidedAt',
  'history',
  'evvRequired',
  'evvAccountKey',
  'evvRemoteState',
];

const nameFields = ['displayName', 'firstName', 'lastName'];

/** Aggregators take names in ASCII letters, with little punctuation. */
const toAsciiName = name =>
  deburr(name.normalize('NFKD'))
    .replace(/[‘’]/g, "'")
    .replace(/[^A-Za-z .'-]/g, '')
    .trim();

/** A display name stands in for a legal one, unless a comma makes its order unclear. */
function describeName({ displayName, firstName, lastName }) {
  const [firstWord = '', ...laterWords] = displayName.includes(',')
    ? []
    : displayName.split(/\s+/);
  return {
    firstName: toAsciiName(firstName || firstWord),
    lastName: toAsciiName(lastName || laterWords.join(' ')),
  };
}

const describeStaff = member => ({
  id: member.id,
  ...describeName(member),
  dob: member.dob,
  stateWorkerId: member.stateWorkerId,
});

function describeClient(client, timeZone) {
  const { line1, city, state = '', zip = '' } = client.addresses[0] ?? {};
  return {
    id: client.id,
    ...describeName(client),
    medicaidId: client.medicaidId,
    line1: deburr(line1),
    city: deburr(city),
    state: state.toUpperCase(),
    zip: zip.replace('-', ''),
    timeZone,
  };
}

/** Codes for one of the client's programs win over the service's general ones. */
function describeService(account, serviceId, client) {
  const entries =
    account?.serviceCodes.filter(each => each.serviceId === serviceId) ?? [];
  const codes =
    entries.find(each => client.programCodes.includes(each.programCode)) ??
    entries.find(each => !each.programCode);
  return codes && { ...codes, modifiers: codes.modifiers.match(/\w+/g) ?? [] };
}

/** Who last stood behind the visit's times, when, and why. */
function describeChange(account, log, shift) {
  const entry = log.history.at(-1);
  const correction = shift.corrections.findLast(
    ({ status }) => status === 'confirmed',
  );
  const isByConfirmation = shift.confirmedAt && !log.voidedAt;
  const reasonCode =
    (isByConfirmation && shift.reasonCode) || account.defaultReasonCode;
  const reason = isByConfirmation
    ? (correction ?? shift.flags.find(flag => flag.reason))?.reason
    : entry?.reason;
  const name = isByConfirmation ? shift.confirmerName : entry?.staffName;
  return {
    authorName: toAsciiName(name ?? shift.staffName),
    at: isByConfirmation
      ? shift.confirmedAt
      : (entry?.at ?? shift.effectiveEnd),
    reasonCode,
    memo:
      reason ??
      account.reasonCodes.find(({ code }) => code === reasonCode)?.label ??
      reasonCode,
  };
}

/** Each of `logs` has `visitLogFields` and its `shift`. */
export async function loadVisits(context, { account, accountKey }, logs) {
  const { orgStore, organization } = context;
  const staffById = await findByIds(
    orgStore.staff,
    logs.map(log => log.staffId),
    [...nameFields, 'dob', 'stateWorkerId'],
  );
  const clientsById = await findByIds(
    orgStore.clients,
    logs.map(log => log.clientId),
    [...nameFields, 'medicaidId', 'programCodes', 'addresses'],
  );
  return logs.map(log => {
    const { shift } = log;
    const client = clientsById[log.clientId];
    const isAmendment = log.evvAccountKey === accountKey;
    return {
      id: log.id,
      isVoid: Boolean(log.voidedAt) || isCancelled(shift),
      /** True if the aggregator has the visit, or may have it. */
      isAmendment,
      remoteState: isAmendment ? log.evvRemoteState : null,
      staff: describeStaff(staffById[log.staffId]),
      client: describeClient(client, organization.timezone),
      service: describeService(account, log.serviceId, client),
      groupId: shift.groupId,
      start: shift.effectiveStart,
      end: shift.effectiveEnd,
      clockIn: {
        at: shift.clockInAt,
        lat: shift.clockInLat,
        lng: shift.clockInLng,
      },
      clockOut: {
        at: shift.clockOutAt,
        lat: shift.clockOutLat,
        lng: shift.clockOutLng,
      },
      change: account && describeChange(account, log, shift),
    };
  });
}
