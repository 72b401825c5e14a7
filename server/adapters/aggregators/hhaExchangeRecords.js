// Builds the records of HHAeXchange's EVV data aggregator API.
import round from 'lodash/round.js';
import { toExternalId, toUsZoneName } from './formats.js';

const MAX_NOTES_LENGTH = 256;
const COORDINATE_DECIMALS = 6;

// The values that the interface prescribes for data that a provider doesn't send.
const caregiverDefaults = {
  ssn: '999999999',
  gender: 'Other',
  type: 'Both',
  professionalLicenseNumber: '999999999999',
  hireDate: '1900-01-02',
};

const toDateTime = instant => instant.slice(0, 'YYYY-MM-DDThh:mm'.length);
const toCaregiverId = staff => toExternalId(20, staff.id);

export const toVisitId = visit => toExternalId(30, visit.id);

/** A leading `~` marks the sender's own key, so a repeated create is an update. */
export const getEvvmsId = visit =>
  visit.remoteState?.evvmsId ?? `~${toVisitId(visit)}`;

/** Accepted clock events never change, and a clock-out needs a clock-in. */
export function getClockEvents({ remoteState, clockIn, clockOut }) {
  if (remoteState) {
    return remoteState.clockEvents;
  }
  if (clockIn.lat === null) {
    return {};
  }
  return clockOut.lat !== null ? { clockIn, clockOut } : { clockIn };
}

export const buildCaregiver = (account, staff) => ({
  ...caregiverDefaults,
  providerTaxId: account.providerId,
  qualifier: 'ExternalID',
  externalID: toCaregiverId(staff),
  dateOfBirth: staff.dob,
  firstName: staff.firstName,
  lastName: staff.lastName,
  ...(staff.stateWorkerId && {
    professionalLicenseNumber: staff.stateWorkerId,
  }),
  address: { state: account.officeState, zipcode: account.officeZip },
});

const buildClockEvent = ({ client }, event) =>
  event && {
    callDateTime: toDateTime(event.at),
    callType: 'Mobile',
    callLatitude: round(event.lat, COORDINATE_DECIMALS),
    callLongitude: round(event.lng, COORDINATE_DECIMALS),
    serviceAddress: {
      addressLine1: client.line1,
      city: client.city,
      state: client.state,
      zipcode: client.zip,
    },
  };

export function buildVisit(account, visit) {
  const { service, change, start, end } = visit;
  const { clockIn, clockOut } = getClockEvents(visit);
  const isEdited =
    visit.remoteState || clockIn?.at !== start || clockOut?.at !== end;
  return {
    providerTaxId: account.providerId,
    office: account.officeNpi
      ? { qualifier: 'NPI', identifier: account.officeNpi }
      : { qualifier: 'FederalTaxID', identifier: account.providerId },
    member: { qualifier: 'MedicaidID', identifier: visit.client.medicaidId },
    caregiver: {
      qualifier: 'ExternalID',
      identifier: toCaregiverId(visit.staff),
    },
    payerId: service.payerId,
    externalVisitId: toVisitId(visit),
    evvmsid: getEvvmsId(visit),
    procedureCode: service.procedureCode,
    procedureModifierCode: service.modifiers,
    timezone: toUsZoneName(visit.client.timeZone),
    scheduleStartTime: toDateTime(start),
    scheduleEndTime: toDateTime(end),
    visitStartDateTime: toDateTime(start),
    visitEndDateTime: toDateTime(end),
    ...(clockIn && {
      evv: {
        clockIn: buildClockEvent(visit, clockIn),
        clockOut: buildClockEvent(visit, clockOut),
      },
    }),
    ...(isEdited && {
      editVisit: {
        edited: true,
        reasonCode: change.reasonCode,
        actionCode: account.actionCode,
        notes: change.memo.slice(0, MAX_NOTES_LENGTH).toWellFormed(),
      },
    }),
  };
}
