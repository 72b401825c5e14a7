import fc from 'fast-check';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import {
  findMissingClientFields,
  toSubscriber,
} from '../../rules/billing/claimData.js';
import { createClaimFile } from '../../rules/billing/claimFile.js';
import { buildClaims } from '../../rules/billing/claims.js';
import { parseCents } from '../../rules/billing/money.js';
import { billingProfileSchema } from '../../rules/schemas/billingSetup.js';
import { addDays } from '../../rules/time.js';
import { BILLING_PROFILE, PAYER, readX12Segments } from '../support/billing.js';

const CLIENT = {
  firstName: 'Ana',
  lastName: 'Rivera',
  sex: 'female',
  dob: '1990-04-12',
  medicaidId: '100000000001',
  diagnosisCodes: ['F84.0'],
  addresses: [
    { line1: '22 Oak Ave', city: 'Columbus', state: 'OH', zip: '43215' },
  ],
};

const buildLine = (dayOffset, units, rateCents, modifiers = '') => ({
  claimable: true,
  serviceDate: addDays('2026-12-28', dayOffset),
  procedureCode: 'T1019',
  placeOfService: '12',
  modifiers,
  units,
  amountCents: units * rateCents,
});

function writeFile({ lines = [buildLine(0, 8, 650)], client, profile }) {
  const file = createClaimFile({
    profile: { ...BILLING_PROFILE, ...profile },
    payer: PAYER,
    controlNumber: 1,
    date: '2027-01-05',
    time: '09:00',
  });
  const subscriber = toSubscriber({ ...CLIENT, ...client });
  for (const claim of buildClaims(lines)) {
    file.addClaim(subscriber, { ...claim, authorizationNumber: 'PA12345' });
  }
  return file.toText();
}

const readSegments = async (text, name) =>
  (await readX12Segments(text)).filter(segment => segment.name === name);

test('a claim file has the segments of 005010X222A1 in order', () => {
  const lines = [buildLine(0, 8, 650), buildLine(1, 5, 390, 'UN')];
  expect(writeFile({ lines }).split('~\n')).toEqual([
    'ISA*00*          *00*          *ZZ*SUB123         *ZZ*MCD01          *270105*0900*^*00501*000000001*0*P*:',
    'GS*HC*SUB123*MCD01*20270105*0900*1*X*005010X222A1',
    'ST*837*0001*005010X222A1',
    'BHT*0019*00*1*20270105*0900*CH',
    'NM1*41*2*MAPLE SUPPORTS*****46*SUB123',
    'PER*IC*BILLING*TE*6145550100',
    'NM1*40*2*MEDICAID*****46*MCD01',
    'HL*1**20*1',
    'PRV*BI*PXC*251C00000X',
    'NM1*85*2*MAPLE SUPPORTS*****XX*1234567893',
    'N3*10 ELM ST',
    'N4*COLUMBUS*OH*432151234',
    'REF*EI*123456789',
    'HL*2*1*22*0',
    'SBR*P*18*******MC',
    'NM1*IL*1*RIVERA*ANA****MI*100000000001',
    'N3*22 OAK AVE',
    'N4*COLUMBUS*OH*43215',
    'DMG*D8*19900412*F',
    'NM1*PR*2*MEDICAID*****PI*MCD01',
    'CLM*K1C1*71.5***12:B:1*Y*A*Y*Y',
    'REF*G1*PA12345',
    'HI*ABK:F840',
    'LX*1',
    'SV1*HC:T1019*52*UN*8***1',
    'DTP*472*D8*20261228',
    'REF*6R*K1C1L1',
    'LX*2',
    'SV1*HC:T1019:UN*19.5*UN*5***1',
    'DTP*472*D8*20261229',
    'REF*6R*K1C1L2',
    'SE*30*0001',
    'GE*1*1',
    'IEA*1*000000001',
    '',
  ]);
});

test('an X12 parser reads back the totals of any lines, and the segment count', async () => {
  const anyLine = fc
    .tuple(fc.nat(120), fc.nat(96), fc.integer({ min: 1, max: 1000000 }))
    .map(values => buildLine(...values));
  await fc.assert(
    fc.asyncProperty(fc.array(anyLine, { size: 'large' }), async lines => {
      const text = writeFile({ lines });
      const segments = await readX12Segments(text);
      for (const name of ['CLM', 'SV1']) {
        const charges = await readSegments(text, name);
        expect(sumBy(charges, segment => parseCents(segment[2]))).toBe(
          sumBy(lines, 'amountCents'),
        );
      }
      expect(segments.at(-3)).toMatchObject({
        name: 'SE',
        1: String(segments.length - 4),
      });
    }),
  );
});

test('delimiters and accents in a name are replaced', async () => {
  const client = { lastName: 'Núñez*O’Hara~\nJr', firstName: 'Đặng:^Mỹ' };
  expect(await readSegments(writeFile({ client }), 'NM1')).toContainEqual(
    expect.objectContaining({
      3: "NUNEZ O'HARA JR",
      4: 'DANG MY',
      9: CLIENT.medicaidId,
    }),
  );
});

test('no name changes the delimiters of a file, or takes it outside ASCII', () => {
  const readStructure = text => text.match(/[*~:^]|[^ -~]/g);
  const anyName = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(anyName, lastName => {
      expect(readStructure(writeFile({ client: { lastName } }))).toEqual(
        readStructure(writeFile({})),
      );
    }),
  );
});

test('a claim has at most 50 service lines', () => {
  const claims = buildClaims(times(51, day => buildLine(day, 1, 650)));
  expect(claims.map(claim => claim.serviceLines.length)).toEqual([50, 1]);
});

test('two visits on one date make one service line', () => {
  const [claim] = buildClaims([buildLine(0, 2, 650), buildLine(0, 3, 650)]);
  expect(claim.serviceLines).toMatchObject([{ units: 5, amountCents: 3250 }]);
});

test('a provider without an NPI is identified by its Medicaid id', () => {
  const text = writeFile({
    profile: { npi: '', medicaidProviderId: '7654321' },
  });
  expect(text).toContain('NM1*85*2*MAPLE SUPPORTS~');
  expect(text).toContain('PI*MCD01~\nREF*G2*7654321~');
});

test.each([
  ['npi', '1234567890'],
  ['npi', ''],
  ['zip', '43215'],
  ['street', 'P.O. Box 12'],
  ['street', 'po box12'],
  ['street', 'Post Office Box 12'],
])('the billing profile refuses the %s %j', (field, value) => {
  const { error } = billingProfileSchema.safeParse({
    ...BILLING_PROFILE,
    [field]: value,
  });
  expect(error.issues).toMatchObject([{ path: [field] }]);
});

test.each([
  ['name', { lastName: '王' }],
  ['dob', { dob: null }],
  ['medicaidId', { medicaidId: '' }],
  ['address', { addresses: [] }],
  ['diagnosis', { diagnosisCodes: [] }],
  ['diagnosis', { diagnosisCodes: ['Autism'] }],
])('a client lacks a usable %s with %j', (field, values) => {
  expect(
    findMissingClientFields(toSubscriber({ ...CLIENT, ...values })),
  ).toEqual([field]);
});
