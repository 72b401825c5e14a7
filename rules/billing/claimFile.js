// Writes an X12 837P (005010X222A1) interchange. A segment is a list of elements.
import dropRightWhile from 'lodash/dropRightWhile.js';
import { toClaimText } from './claimData.js';

const VERSION = '005010X222A1';
const TRANSACTION_NUMBER = '0001';
const ORIGINAL_CLAIM = 1;
// The offset of ISA15, which is `P` for production or `T` for a test.
const USAGE_INDICATOR_INDEX = 102;

const toX12Date = date => date.replace(/-/g, '');
const toDollars = cents => String(cents / 100);

const formatSegments = segments =>
  segments
    .map(elements => dropRightWhile(elements, element => element === ''))
    .map(elements => `${elements.join('*')}~\n`)
    .join('');

const buildOrganizationName = (entityCode, name, idQualifier, id) => [
  ...['NM1', entityCode, 2, toClaimText(name, 60), '', '', '', ''],
  ...(id ? [idQualifier, id] : []),
];

/** The transaction's header, and loops 1000A, 1000B, 2000A and 2010AA. */
const buildHeader = ({ profile, payer, controlNumber, date, time }) => [
  ['ST', 837, TRANSACTION_NUMBER, VERSION],
  ['BHT', '0019', '00', controlNumber, date, time, 'CH'],
  buildOrganizationName(41, profile.legalName, 46, payer.submitterId),
  ['PER', 'IC', toClaimText(profile.contactName, 60), 'TE', profile.phone],
  buildOrganizationName(40, payer.name, 46, payer.receiverId),
  ['HL', 1, '', 20, 1],
  profile.taxonomyCode && ['PRV', 'BI', 'PXC', profile.taxonomyCode],
  buildOrganizationName(85, profile.legalName, 'XX', profile.npi),
  ['N3', toClaimText(profile.street, 55)],
  ['N4', toClaimText(profile.city, 30), profile.state, profile.zip],
  ['REF', 'EI', profile.taxId],
];

/** Loops 2000B, 2010BA and 2010BB. */
const buildSubscriber = ({ profile, payer }, subscriber, levelNumber) => [
  ['HL', levelNumber, 1, 22, 0],
  ['SBR', 'P', 18, '', '', '', '', '', '', 'MC'],
  [
    ...['NM1', 'IL', 1, subscriber.lastName, subscriber.firstName],
    ...['', '', '', 'MI', subscriber.memberId],
  ],
  ['N3', subscriber.street],
  ['N4', subscriber.city, subscriber.state, subscriber.zip],
  ['DMG', 'D8', toX12Date(subscriber.dob), subscriber.sex],
  buildOrganizationName('PR', payer.name, 'PI', payer.payerCode),
  !profile.npi && ['REF', 'G2', profile.medicaidProviderId],
];

/** Loop 2400. Every line points at the claim's first diagnosis. */
function buildServiceLine(claimId, line, lineNumber) {
  const procedure = ['HC', line.procedureCode, ...line.modifiers.split(' ')]
    .filter(Boolean)
    .join(':');
  const amount = toDollars(line.amountCents);
  return [
    ['LX', lineNumber],
    ['SV1', procedure, amount, 'UN', line.units, '', '', 1],
    ['DTP', 472, 'D8', toX12Date(line.serviceDate)],
    ['REF', '6R', `${claimId}L${lineNumber}`],
  ];
}

/** Loop 2300. */
const buildClaim = (claimId, claim, subscriber) => [
  [
    ...['CLM', claimId, toDollars(claim.amountCents), '', ''],
    ...[`${claim.placeOfService}:B:${ORIGINAL_CLAIM}`, 'Y', 'A', 'Y', 'Y'],
  ],
  claim.authorizationNumber && [
    'REF',
    'G1',
    toClaimText(claim.authorizationNumber, 50),
  ],
  [
    'HI',
    ...subscriber.diagnosisCodes.map(
      (code, index) => `${index === 0 ? 'ABK' : 'ABF'}:${code}`,
    ),
  ],
  ...claim.serviceLines.flatMap((line, index) =>
    buildServiceLine(claimId, line, index + 1),
  ),
];

function wrapInEnvelope({ payer, controlNumber, date, time }, transaction) {
  const { submitterId, receiverId } = payer;
  const interchangeNumber = String(controlNumber).padStart(9, '0');
  const unusedCredential = ['00', ' '.repeat(10)];
  const opening = [
    [
      ...['ISA', ...unusedCredential, ...unusedCredential],
      ...['ZZ', submitterId.padEnd(15), 'ZZ', receiverId.padEnd(15)],
      ...[date.slice(2), time, '^', '00501', interchangeNumber, 0],
      ...['P', ':'],
    ],
    [
      ...['GS', 'HC', submitterId, receiverId],
      ...[date, time, controlNumber, 'X', VERSION],
    ],
  ];
  const closing = [
    ['GE', 1, controlNumber],
    ['IEA', 1, interchangeNumber],
  ];
  return formatSegments(opening) + transaction + formatSegments(closing);
}

/**
 * Starts one payer's file. `profile` and `payer` have passed their schemas,
 * `controlNumber` is unique in the organization, and `date` (`YYYY-MM-DD`) and
 * `time` (`HH:mm`) are those of the export. A corrected file passes the
 * `claimSeries` of the file that it replaces, so that its claims keep their ids.
 */
export function createClaimFile({
  date,
  time,
  controlNumber,
  claimSeries = controlNumber,
  ...parties
}) {
  const interchange = {
    ...parties,
    controlNumber,
    date: toX12Date(date),
    time: time.replace(':', ''),
  };
  const chunks = [];
  let segmentCount = 0;
  let levelCount = 1;
  let claimCount = 0;
  let currentSubscriber = null;

  function appendSegments(optionalSegments) {
    const segments = optionalSegments.filter(Boolean);
    segmentCount += segments.length;
    chunks.push(formatSegments(segments));
  }
  appendSegments(buildHeader(interchange));

  return {
    /** Returns the claim's id. Add all of one `subscriber`'s claims in a row. */
    addClaim(subscriber, claim) {
      if (subscriber !== currentSubscriber) {
        currentSubscriber = subscriber;
        levelCount += 1;
        appendSegments(buildSubscriber(interchange, subscriber, levelCount));
      }
      claimCount += 1;
      const claimId = `K${claimSeries}C${claimCount}`;
      appendSegments(buildClaim(claimId, claim, subscriber));
      return claimId;
    },

    toText() {
      const trailer = ['SE', segmentCount + 1, TRANSACTION_NUMBER];
      const transaction = chunks.join('') + formatSegments([trailer]);
      return wrapInEnvelope(interchange, transaction);
    },
  };
}

/** Marks the claim file `text` as a test, which a payer checks but doesn't pay. */
export const toTestCopy = text =>
  `${text.slice(0, USAGE_INDICATOR_INDEX)}T${text.slice(USAGE_INDICATOR_INDEX + 1)}`;
