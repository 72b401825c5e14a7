import keyBy from 'lodash/keyBy.js';
import { addDays } from '../../../rules/time.js';

const billingProfile = {
  legalName: 'Maple Street Supports, Inc.',
  npi: '1234567893',
  taxId: '31-1234567',
  taxonomyCode: '251C00000X',
  street: '140 Maple Street',
  city: 'Columbus',
  state: 'OH',
  zip: '43215-1234',
  contactName: 'Ruth Alvarez',
  phone: '614-555-0100',
};

// Service code, unit, place of service, and rates as cents, group size and modifier.
const medicaidTerms = [
  ['T1019', 'quarter_hour', '12', [[724, 1, '']]],
  ['H2015', 'quarter_hour', '99', [[812, 1, '']]],
  ['T2017', 'quarter_hour', '12', [[689, 1, '']]],
  ['S5150', 'quarter_hour', '12', [[565, 1, '']]],
  [
    'T2021',
    'quarter_hour',
    '99',
    [
      [640, 1, ''],
      [385, 2, 'UN'],
      [296, 3, 'UP'],
    ],
  ],
];

// Client, service code, days left and units. Grace has none yet.
const authorizations = [
  ['ana', 'T1019', 168, 1900],
  ['ana', 'T2021', 168, 1100],
  ['marcus', 'H2015', 76, 420],
  ['marcus', 'T2021', 76, 520],
  ['jose', 'T2017', 19, 600],
  ['linh', 'T1019', 350, 4500],
];

async function addPayer(admin, services, payerValues, termsList, startDate) {
  const payer = await admin.ok.post('/payers', payerValues);
  for (const [procedureCode, unit, placeOfService, rates] of termsList) {
    await admin.ok.post('/service-terms', {
      payerId: payer.id,
      serviceId: services[procedureCode].id,
      procedureCode,
      modifiers: [],
      unit,
      placeOfService,
      rates: rates.map(([cents, groupSize, modifier]) => ({
        startDate,
        cents,
        groupSize,
        modifier,
      })),
    });
  }
  return payer;
}

/** Adds `demo.medicaid`, the payer of every authorization. */
export default async function seedPayers(demo) {
  const { users, clients, today } = demo;
  const { admin } = users;
  const services = keyBy((await admin.ok.get('/services')).items, 'code');
  const rateStartDate = addDays(today, -190);
  await admin.ok.patch('/billing-profile', billingProfile);
  demo.medicaid = await addPayer(
    admin,
    services,
    {
      name: 'State Medicaid',
      payerCode: 'MCD01',
      submitterId: 'MAPLE01',
      receiverId: 'MCD01',
      requiresEvv: false,
    },
    medicaidTerms,
    rateStartDate,
  );
  await addPayer(
    admin,
    services,
    {
      name: 'County Board',
      rounding: 'daily_total',
      electronicClaims: false,
      requiresAuthorization: false,
      requiresEvv: false,
    },
    [['T2019', 'hour', '18', [[4250, 1, '']]]],
    rateStartDate,
  );
  for (const [
    index,
    [clientKey, code, daysLeft, units],
  ] of authorizations.entries()) {
    await admin.ok.post('/authorizations', {
      clientId: clients[clientKey].id,
      payerId: demo.medicaid.id,
      serviceId: services[code].id,
      number: `PA-${48210 + index * 37}`,
      startDate: addDays(today, -14),
      endDate: addDays(today, daysLeft),
      units,
    });
  }
}
