import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { X12parser } from 'x12-parser';
import { addMinutes, toInstant } from '../../rules/time.js';
import { TIME_ZONE } from './agency.js';

export const BILLING_PROFILE = {
  legalName: 'Maple Supports',
  npi: '1234567893',
  medicaidProviderId: '',
  taxId: '123456789',
  taxonomyCode: '251C00000X',
  street: '10 Elm St',
  city: 'Columbus',
  state: 'OH',
  zip: '432151234',
  contactName: 'Billing',
  phone: '6145550100',
};

export const PAYER = {
  name: 'Medicaid',
  payerCode: 'MCD01',
  submitterId: 'SUB123',
  receiverId: 'MCD01',
};

/** Returns the values for `workShift` and its kin, at a New York wall-clock time. */
export const buildTimes = (date, minutes, time = '09:00') => ({
  clockInAt: toInstant(date, time, TIME_ZONE),
  minutes,
});

/** Adds the profile, and a payer of $6.50 a unit of T1019 that requires nothing. */
export async function setUpPayer({ admin }, payerValues, termsValues) {
  await admin.ok.patch('/billing-profile', BILLING_PROFILE);
  const payer = await admin.ok.post('/payers', {
    ...PAYER,
    requiresAuthorization: false,
    requiresEvv: false,
    ...payerValues,
  });
  const { items } = await admin.ok.get('/services', { q: 'T1019' });
  return admin.ok.post('/service-terms', {
    payerId: payer.id,
    serviceId: items[0].id,
    procedureCode: 'T1019',
    modifiers: [],
    unit: 'quarter_hour',
    placeOfService: '12',
    rates: [{ startDate: '2020-01-01', cents: 650 }],
    ...termsValues,
  });
}

export const buildAuthorization = ({ client }, terms, values) => ({
  clientId: client.id,
  payerId: terms.payerId,
  serviceId: terms.serviceId,
  number: 'PA12345',
  startDate: '2026-01-01',
  endDate: '2026-12-31',
  units: 100,
  ...values,
});

/** As the admin, corrects the shift `shiftId` to last `minutes` from `clockInAt`. */
export const correctShift = ({ admin }, shiftId, { clockInAt, minutes }) =>
  admin.ok.post(`/shifts/${shiftId}/corrections`, {
    clockInAt,
    clockOutAt: addMinutes(clockInAt, minutes),
    reason: 'The times were wrong.',
    confirm: true,
  });

export const readCsvRows = bytes =>
  Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true }).data;

/** Returns the segments as `{ name, 1, '1-1', 2, ... }`. */
export async function readX12Segments(text) {
  const segments = await Readable.from([text]).pipe(new X12parser()).toArray();
  return segments.filter(segment => segment.name);
}
