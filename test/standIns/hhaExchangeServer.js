// Holds a client to HHAeXchange's published EVV data aggregator API.
import { randomUUID } from 'node:crypto';
import isEqual from 'lodash/isEqual.js';
import isMatch from 'lodash/isMatch.js';
import * as z from 'zod';
import { countMinutes } from '../../rules/time.js';
import {
  describeIssues,
  startAggregatorServer,
  TEST_SECRET,
  TEST_USERNAME,
} from './aggregatorServer.js';

const MAX_CALLS_PER_SECOND = 5;
const MAX_VISITS_PER_CALL = 100;
const MAX_VISIT_MINUTES = 25 * 60;
const UNKNOWN_VISIT = { code: '101031', message: 'EVVMSID is not found' };

const createTextSchema = maxLength => z.string().min(1).max(maxLength);
const dateTime = z.string().regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d$/);
const taxId = z.string().regex(/^\d{9}$/);
const addressShape = {
  state: z.string().length(2),
  zipcode: z.string().regex(/^\d{5}(\d{4})?$/),
};
const createReference = (...qualifiers) =>
  z.strictObject({
    qualifier: z.enum(qualifiers),
    identifier: createTextSchema(64),
  });

const caregiverSchema = z.strictObject({
  providerTaxId: taxId,
  qualifier: z.literal('ExternalID'),
  externalID: createTextSchema(20),
  ssn: z.literal('999999999'),
  dateOfBirth: z.iso.date(),
  firstName: createTextSchema(30),
  lastName: createTextSchema(30),
  gender: z.enum(['Male', 'Female', 'Other']),
  type: z.literal('Both'),
  professionalLicenseNumber: createTextSchema(50),
  hireDate: z.iso.date(),
  address: z.strictObject(addressShape),
});

const coordinate = z.number().refine(value => value === +value.toFixed(6));

const clockEventSchema = z.strictObject({
  callDateTime: dateTime,
  callType: z.literal('Mobile'),
  callLatitude: coordinate,
  callLongitude: coordinate,
  serviceAddress: z.strictObject({
    addressLine1: createTextSchema(100),
    city: createTextSchema(50),
    ...addressShape,
  }),
});

const visitSchema = z.strictObject({
  providerTaxId: taxId,
  office: createReference('FederalTaxID', 'NPI'),
  member: createReference('MedicaidID'),
  caregiver: createReference('ExternalID'),
  payerId: createTextSchema(50),
  externalVisitId: createTextSchema(30),
  evvmsid: createTextSchema(64).optional(),
  procedureCode: createTextSchema(50),
  procedureModifierCode: z.array(createTextSchema(2)).max(4),
  timezone: createTextSchema(20).startsWith('US/'),
  scheduleStartTime: dateTime,
  scheduleEndTime: dateTime,
  visitStartDateTime: dateTime,
  visitEndDateTime: dateTime,
  evv: z
    .strictObject({
      clockIn: clockEventSchema,
      clockOut: clockEventSchema.optional(),
    })
    .optional(),
  editVisit: z
    .strictObject({
      edited: z.literal(true),
      reasonCode: createTextSchema(4),
      actionCode: createTextSchema(4),
      notes: createTextSchema(256),
    })
    .optional(),
});

const getTimes = visit => ({
  start: `${visit.visitStartDateTime}Z`,
  end: `${visit.visitEndDateTime}Z`,
});

/**
 * `refusedValues` holds the payer ids and Medicaid ids that aren't on file. The
 * first status request of a transaction is never ready, and neither is any
 * while `isReady` is false.
 */
export async function startHhaExchangeServer() {
  const stored = { caregivers: new Map(), visits: new Map() };
  const evvmsIdsBySenderKey = new Map();
  const transactions = new Map();
  const tokens = new Set();
  const callTimesMs = [];

  const resolveEvvmsId = key => evvmsIdsBySenderKey.get(key) ?? key;

  function findVisitError(visit, previous) {
    const { start, end } = getTimes(visit);
    const minutes = countMinutes(start, end);
    const isChanged = previous && !isEqual(getTimes(previous), { start, end });
    return [
      !stored.caregivers.has(visit.caregiver.identifier) &&
        'Caregiver is not found',
      server.refusedValues.has(visit.member.identifier) && 'Member is inactive',
      server.refusedValues.has(visit.payerId) && 'Invalid Payer ID',
      !(minutes > 0 && minutes <= MAX_VISIT_MINUTES) && 'Invalid visit time',
      previous && !isEqual(previous.evv, visit.evv) && 'EVV cannot change',
      (isChanged || !visit.evv) && !visit.editVisit && 'editVisit is required',
    ].find(Boolean);
  }

  function saveVisit(visit) {
    const { externalVisitId, evvmsid: key = '~' + randomUUID() } = visit;
    const previous = stored.visits.get(resolveEvvmsId(key));
    const message =
      describeIssues(visitSchema.safeParse(visit)) ||
      findVisitError(visit, previous);
    if (message || (!previous && !key.startsWith('~'))) {
      const errors = [message ? { code: '101000', message } : UNKNOWN_VISIT];
      return { externalVisitId, status: 'Failed', errors };
    }
    const evvmsId = previous ? resolveEvvmsId(key) : randomUUID();
    evvmsIdsBySenderKey.set(key, evvmsId);
    stored.visits.set(evvmsId, visit);
    return { externalVisitId, evvmsId, status: 'Success' };
  }

  function startTransaction(evvDetails) {
    const transactionId = randomUUID();
    transactions.set(transactionId, { evvDetails, replyCount: 0 });
    return [202, { transactionId }];
  }

  const routes = {
    'POST caregivers': ({ body }) => {
      const message = describeIssues(caregiverSchema.safeParse(body));
      if (message) {
        return [400, { errors: [{ code: '102000', message }] }];
      }
      stored.caregivers.set(body.externalID, body);
      return [200, { transactionId: randomUUID() }];
    },
    'POST visits': ({ body: { visits } }) =>
      visits.length > MAX_VISITS_PER_CALL
        ? [400, { errors: [{ message: 'Too many visits' }] }]
        : startTransaction(visits.map(saveVisit)),
    'PUT visits/': ({ body }, key) =>
      body.evvmsid === key && body.editVisit
        ? startTransaction([saveVisit(body)])
        : [400, { errors: [{ message: 'evvmsid and editVisit are needed' }] }],
    'DELETE visits/': (request, key) => {
      const evvmsId = resolveEvvmsId(key);
      const { externalVisitId } = stored.visits.get(evvmsId) ?? {};
      return stored.visits.delete(evvmsId)
        ? startTransaction([{ externalVisitId, evvmsId, status: 'Success' }])
        : [400, { errors: [UNKNOWN_VISIT] }];
    },
    'GET visits/transactions/': (request, transactionId) => {
      const transaction = transactions.get(transactionId);
      const isReady = server.isReady && transaction.replyCount++ > 0;
      const evvDetails = transaction.evvDetails.map(detail =>
        isReady
          ? detail
          : { externalVisitId: detail.externalVisitId, status: 'Pending' },
      );
      return [200, { evvDetails }];
    },
  };

  function issueToken(form) {
    const isValid = isMatch(form, {
      grant_type: 'client_credentials',
      client_id: TEST_USERNAME,
      client_secret: TEST_SECRET,
      scope: 'write:aggregator',
    });
    if (!isValid) {
      return [400, { error: 'invalid_client' }];
    }
    const token = randomUUID();
    tokens.add(`Bearer ${token}`);
    return [200, { access_token: token, expires_in: 1800 }];
  }

  const server = await startAggregatorServer(request => {
    const { method, path, headers, body } = request;
    callTimesMs.push(performance.now());
    if (performance.now() - callTimesMs.at(-1 - MAX_CALLS_PER_SECOND) < 1000) {
      return [429, {}];
    }
    if (path === '/identity/connect/token') {
      return issueToken(body);
    }
    if (!tokens.has(headers.authorization)) {
      return [401, {}];
    }
    const [, prefix, last] = path.match(/^\/api\/v1\/(.+\/)?([^/]+)$/);
    const handleRoute = routes[`${method} ${prefix ?? last}`];
    return handleRoute(request, decodeURIComponent(last));
  });

  return Object.assign(server, {
    isReady: true,
    refusedValues: new Set(),
    stored,
    expireTokens: () => tokens.clear(),
    /** Returns `{ start, end }` of each visit that the state would pay for. */
    listBillableVisits: () => [...stored.visits.values()].map(getTimes),
  });
}
