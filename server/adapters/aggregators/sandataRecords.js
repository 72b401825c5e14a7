// Builds the records of Sandata's alternate-EVV interface, version 1.1.
import { toExternalId, toUsZoneName } from './formats.js';

const MAX_MEMO_LENGTH = 256;
const MAX_AUTHOR_LENGTH = 64;

const toDateTime = instant => `${instant.slice(0, 19)}Z`;
const toEmployeeId = staff => toExternalId(32, staff.id);
const toGroupCode = groupId =>
  String(100000 + (parseInt(toExternalId(8, groupId), 16) % 900000));

const identifyEmployee = (account, staff) => ({
  EmployeeQualifier: account.staffQualifier,
  EmployeeIdentifier: staff.stateWorkerId,
  EmployeeOtherID: toEmployeeId(staff),
});

const buildEmployees = (account, staff) => [
  {
    ...identifyEmployee(account, staff),
    EmployeeFirstName: staff.firstName,
    EmployeeLastName: staff.lastName,
  },
];

const buildClients = (account, client) => [
  {
    ClientQualifier: account.clientQualifier,
    ClientIdentifier: client.medicaidId,
    ClientMedicaidID: client.medicaidId,
    ClientOtherID: client.medicaidId,
    ClientFirstName: client.firstName,
    ClientLastName: client.lastName,
    ClientTimeZone: toUsZoneName(client.timeZone),
    ClientAddress: [
      {
        ClientAddressType: 'Home',
        ClientAddressIsPrimary: true,
        ClientAddressLine1: client.line1,
        ClientCity: client.city,
        ClientState: client.state,
        ClientZip: client.zip.padEnd(9, '0'),
      },
    ],
  },
];

/**
 * Returns the id and the calls under which `visit` is sent. Calls never change
 * once accepted, and adjusted times must touch them. Times that are wholly
 * outside the calls therefore make a new, manual visit.
 */
export function getRemoteState(visit) {
  const { id, start, end, clockIn, clockOut, isVoid } = visit;
  const current = visit.remoteState ?? {
    visitId: toExternalId(32, id),
    calls: [clockIn, clockOut],
  };
  const [callIn, callOut] = current.calls;
  if (isVoid || (start < callOut.at && end > callIn.at)) {
    return current;
  }
  return {
    visitId: toExternalId(32, id, start, end),
    calls: [start, end].map(at => ({ at, lat: null, lng: null })),
  };
}

const buildCalls = (visit, { visitId, calls }) =>
  calls.map(({ at, lat, lng }, index) => ({
    CallExternalID: toExternalId(16, visitId, index),
    CallDateTime: toDateTime(at),
    CallAssignment: index === 0 ? 'Time In' : 'Time Out',
    CallType: lat === null ? 'Manual' : 'Mobile',
    ProcedureCode: visit.service.procedureCode,
    MobileLogin: lat === null ? null : toEmployeeId(visit.staff),
    CallLatitude: lat,
    CallLongitude: lng,
  }));

const buildChange = ({ change }, sequenceId) => ({
  SequenceID: sequenceId,
  ChangeMadeBy: change.authorName.slice(0, MAX_AUTHOR_LENGTH),
  ChangeDateTime: toDateTime(change.at),
  ReasonCode: change.reasonCode,
  ChangeReasonMemo: change.memo.slice(0, MAX_MEMO_LENGTH).toWellFormed(),
});

function buildVisit(account, visit, remoteState, sequenceId) {
  const { service, isVoid } = visit;
  const [callIn, callOut] = remoteState.calls;
  const toAdjustedTime = (time, call) =>
    isVoid || time === call.at ? null : toDateTime(time);
  const adjustedIn = toAdjustedTime(visit.start, callIn);
  const adjustedOut = toAdjustedTime(visit.end, callOut);
  const hasManualCall = remoteState.calls.some(({ lat }) => lat === null);
  const needsChange =
    visit.isAmendment || adjustedIn || adjustedOut || hasManualCall;
  return {
    VisitOtherID: remoteState.visitId,
    ...identifyEmployee(account, visit.staff),
    ClientIDQualifier: account.clientQualifier,
    ClientID: visit.client.medicaidId,
    ClientOtherID: visit.client.medicaidId,
    PayerID: service.payerId,
    PayerProgram: service.payerProgram,
    ProcedureCode: service.procedureCode,
    ...Object.fromEntries(
      service.modifiers.map((code, index) => [`Modifier${index + 1}`, code]),
    ),
    ...(visit.groupId && { GroupCode: toGroupCode(visit.groupId) }),
    VisitTimeZone: toUsZoneName(visit.client.timeZone),
    AdjInDateTime: adjustedIn,
    AdjOutDateTime: adjustedOut,
    BillVisit: !isVoid,
    VisitCancelledIndicator: false,
    Calls: buildCalls(visit, remoteState),
    ...(needsChange && { VisitChanges: [buildChange(visit, sequenceId)] }),
  };
}

/** A visit that gets a new id is preceded by a void of its old one. */
function buildVisits(account, visit, sequenceId) {
  const previous = visit.remoteState;
  const current = getRemoteState(visit);
  const record = buildVisit(account, visit, current, sequenceId);
  if (!previous || previous.visitId === current.visitId) {
    return [record];
  }
  const voided = { ...visit, isVoid: true };
  return [buildVisit(account, voided, previous, sequenceId), record];
}

/** `build(account, record, sequenceId)` returns the Sandata records for one of ours. */
export const recordTypes = {
  staff: {
    resource: 'employees',
    idField: 'EmployeeOtherID',
    build: buildEmployees,
  },
  client: {
    resource: 'clients',
    idField: 'ClientOtherID',
    build: buildClients,
  },
  visit: { resource: 'visits', idField: 'VisitOtherID', build: buildVisits },
};
