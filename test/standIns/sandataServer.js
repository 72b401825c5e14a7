// Holds a client to Sandata's published alternate-EVV interface, version 1.1.
import { randomUUID } from 'node:crypto';
import isEqual from 'lodash/isEqual.js';
import * as z from 'zod';
import {
  describeIssues,
  startAggregatorServer,
  TEST_SECRET,
  TEST_USERNAME,
} from './aggregatorServer.js';

export const ACCOUNT_NUMBER = '20417';
const PATH_PATTERN =
  /^\/interfaces\/intake\/(employees|clients|visits)\/rest\/api\/v1\.1(\/status)?$/;

const createTextSchema = maxLength => z.string().min(1).max(maxLength);
const createIdentifierSchema = maxLength =>
  createTextSchema(maxLength).regex(/^[A-Za-z\d]+$/);
const name = createTextSchema(30).regex(/^[A-Za-z .'-]+$/);
const dateTime = z.iso.datetime({ precision: 0 });
const timeZone = createTextSchema(64).startsWith('US/');
const sequenceId = z.number().int().positive().lt(1e16);

const createRecordSchema = shape =>
  z.strictObject({
    ProviderIdentification: z.strictObject({
      ProviderQualifier: createTextSchema(20),
      ProviderID: createTextSchema(64),
    }),
    SequenceID: sequenceId,
    ...shape,
  });

const employeeIdShape = {
  EmployeeQualifier: createTextSchema(20),
  EmployeeIdentifier: createIdentifierSchema(9),
  EmployeeOtherID: createIdentifierSchema(64),
};

const callShape = {
  CallExternalID: createIdentifierSchema(16),
  CallDateTime: dateTime,
  CallAssignment: z.enum(['Time In', 'Time Out']),
  ProcedureCode: createTextSchema(5),
};

const callSchema = z.discriminatedUnion('CallType', [
  z.strictObject({
    ...callShape,
    CallType: z.literal('Mobile'),
    MobileLogin: createTextSchema(64),
    CallLatitude: z.number(),
    CallLongitude: z.number(),
  }),
  z.strictObject({
    ...callShape,
    CallType: z.literal('Manual'),
    MobileLogin: z.null(),
    CallLatitude: z.null(),
    CallLongitude: z.null(),
  }),
]);

const changeSchema = z.strictObject({
  SequenceID: sequenceId,
  ChangeMadeBy: createTextSchema(64),
  ChangeDateTime: dateTime,
  ReasonCode: createTextSchema(4),
  ChangeReasonMemo: createTextSchema(256),
});

const addressSchema = z.strictObject({
  ClientAddressType: z.enum(['Home', 'Business', 'Other']),
  ClientAddressIsPrimary: z.boolean(),
  ClientAddressLine1: createTextSchema(30),
  ClientCity: createTextSchema(30),
  ClientState: z.string().length(2),
  ClientZip: z.string().regex(/^\d{9}$/),
});

const resources = {
  employees: {
    idField: 'EmployeeIdentifier',
    schema: createRecordSchema({
      ...employeeIdShape,
      EmployeeFirstName: name,
      EmployeeLastName: name,
    }),
  },
  clients: {
    idField: 'ClientIdentifier',
    schema: createRecordSchema({
      ClientQualifier: createTextSchema(20),
      ClientIdentifier: createIdentifierSchema(64),
      ClientMedicaidID: createIdentifierSchema(64),
      ClientOtherID: createIdentifierSchema(24),
      ClientFirstName: name,
      ClientLastName: name,
      ClientTimeZone: timeZone,
      ClientAddress: z.array(addressSchema).min(1),
    }),
  },
  visits: {
    idField: 'VisitOtherID',
    schema: createRecordSchema({
      ...employeeIdShape,
      VisitOtherID: createIdentifierSchema(50),
      ClientIDQualifier: createTextSchema(20),
      ClientID: createIdentifierSchema(64),
      ClientOtherID: createIdentifierSchema(24).optional(),
      PayerID: createTextSchema(64),
      PayerProgram: createTextSchema(9),
      ProcedureCode: createTextSchema(5),
      Modifier1: createTextSchema(2).nullish(),
      Modifier2: createTextSchema(2).nullish(),
      Modifier3: createTextSchema(2).nullish(),
      Modifier4: createTextSchema(2).nullish(),
      GroupCode: createTextSchema(6).nullish(),
      VisitTimeZone: timeZone,
      AdjInDateTime: dateTime.nullish(),
      AdjOutDateTime: dateTime.nullish(),
      BillVisit: z.boolean(),
      VisitCancelledIndicator: z.literal(false),
      Calls: z.array(callSchema).length(2),
      VisitChanges: z.array(changeSchema).min(1).optional(),
    }),
  },
};

const getTimes = ({ AdjInDateTime, AdjOutDateTime, Calls }) => ({
  start: AdjInDateTime ?? Calls[0].CallDateTime,
  end: AdjOutDateTime ?? Calls[1].CallDateTime,
});

function findVisitError(stored, visit, previous) {
  const { start, end } = getTimes(visit);
  const [callIn, callOut] = visit.Calls.map(call => call.CallDateTime);
  const needsChanges =
    previous ||
    visit.AdjInDateTime ||
    visit.AdjOutDateTime ||
    visit.Calls.some(call => call.CallType === 'Manual');
  return [
    !stored.employees.has(visit.EmployeeIdentifier) && 'Worker not found',
    !stored.clients.has(visit.ClientID) && 'Client not found',
    needsChanges && !visit.VisitChanges && 'VisitChanges is required',
    previous && !isEqual(previous.Calls, visit.Calls) && 'Calls cannot change',
    end <= start && 'Call Out must be greater than Call In',
    (start >= callOut || end <= callIn) && 'Adjusted times miss the calls',
  ].find(Boolean);
}

/**
 * `refusedValues` holds the payer ids and Medicaid ids that aren't on file. The
 * first status request of a transaction is never ready, and neither is any
 * while `isReady` is false.
 */
export async function startSandataServer() {
  const stored = {
    employees: new Map(),
    clients: new Map(),
    visits: new Map(),
  };
  const sequenceIds = new Map();
  const transactions = new Map();
  const authorization = `Basic ${Buffer.from(`${TEST_USERNAME}:${TEST_SECRET}`).toString('base64')}`;

  function findError(resource, record) {
    const { schema, idField } = resources[resource];
    const key = `${resource}:${record[idField]}`;
    if (record.SequenceID <= sequenceIds.get(key)) {
      return 'Version number is duplicated or older than current';
    }
    sequenceIds.set(key, record.SequenceID);
    const previous = stored[resource].get(record[idField]);
    return (
      describeIssues(schema.safeParse(record)) ||
      (server.refusedValues.has(record.PayerID) && 'Invalid PayerID') ||
      (server.refusedValues.has(record.ClientMedicaidID) &&
        'Client is not enrolled') ||
      (resource === 'visits' && findVisitError(stored, record, previous))
    );
  }

  function receiveRecords(resource, records) {
    const rejected = [];
    for (const record of records) {
      const ErrorMessage = findError(resource, record);
      if (ErrorMessage) {
        rejected.push({ ...record, ErrorCode: null, ErrorMessage });
      } else {
        stored[resource].set(record[resources[resource].idField], record);
      }
    }
    const uuid = randomUUID();
    transactions.set(uuid, { rejected, replyCount: 0 });
    return uuid;
  }

  function describeTransaction(uuid) {
    const transaction = transactions.get(uuid);
    const reply = { id: uuid, status: 'SUCCESS' };
    if (!transaction || !server.isReady || transaction.replyCount++ < 2) {
      const messageSummary = 'The result for the input UUID is not ready yet.';
      const data = { uuid, reason: 'Transaction Received.' };
      return { ...reply, messageSummary, data };
    }
    const { rejected } = transaction;
    const messageSummary =
      rejected.length === 0
        ? 'All records updated successfully.'
        : `[${rejected.length}] Records uploaded, please check errors/warnings and try again.`;
    const data = rejected.length === 0 ? { uuid } : rejected;
    return { ...reply, messageSummary, data };
  }

  const server = await startAggregatorServer(
    ({ method, path, query, headers, body }) => {
      const [, resource, isStatus] = path.match(PATH_PATTERN) ?? [];
      if (!resource || method !== (isStatus ? 'GET' : 'POST')) {
        return [404, {}];
      }
      if (
        headers.authorization !== authorization ||
        headers.account !== ACCOUNT_NUMBER
      ) {
        return [401, { messageSummary: 'Unauthorized' }];
      }
      if (!isStatus && !(body.length >= 1 && body.length <= 5000)) {
        return [200, { status: 'FAILED', messageSummary: 'Bad record count' }];
      }
      const uuid = isStatus ? query.uuid : receiveRecords(resource, body);
      return [200, describeTransaction(uuid)];
    },
  );

  return Object.assign(server, {
    isReady: true,
    refusedValues: new Set(),
    stored,
    /** Returns `{ start, end }` of each visit that the state would pay for. */
    listBillableVisits: () =>
      [...stored.visits.values()].filter(each => each.BillVisit).map(getTimes),
  });
}
