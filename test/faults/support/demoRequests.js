// Finds requests that a route accepts on the demo agency, to derive bad ones from.
import { randomUUID } from 'node:crypto';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import * as z from 'zod';
import { seedDemoAgency } from '../../../dev/demo/seedDemoAgency.js';
import { incidentTypes } from '../../../rules/incidents.js';
import { uploadFieldsSchema } from '../../../rules/schemas/documents.js';
import { addDays, addMinutes } from '../../../rules/time.js';
import { isPendingSigner } from '../../../rules/workflows.js';
import { createSignerToken } from '../../../server/features/signatures/links.js';
import { setUpAggregator } from '../../support/aggregators.js';
import { waitForJobs } from './deployment.js';
import { buildValue } from './schemaInputs.js';

const MAX_RECORDED_INPUTS = 4;

const stateFields = [
  'status',
  'evvStatus',
  'kind',
  'role',
  'manual',
  'active',
  'hasPendingCorrection',
];

// Any other id field names a staff member.
const tablesByIdField = {
  assignmentId: 'assignments',
  behaviorId: 'behaviors',
  clientId: 'clients',
  clientIds: 'clients',
  cycleId: 'billingCycles',
  formInstanceId: 'forms',
  goalId: 'goals',
  payerId: 'payers',
  recordId: 'caseNotes',
  serviceId: 'services',
  shiftId: 'shifts',
  signerId: 'signers',
  siteId: 'sites',
  templateId: 'formTemplates',
};

export const getRouteName = ({ method, url }) => `${method} ${url}`;

const formSchemas = { 'POST /clients/:id/documents': uploadFieldsSchema };

export function getInputSchema(route) {
  const schema =
    route.body ??
    route.query ??
    formSchemas[getRouteName(route)] ??
    z.object({});
  return z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
}

/** Adds records in the states that some routes need and the demo lacks. */
async function addMissingRecords({ users: { admin, dsp }, clients, now }) {
  const clientId = clients.ana.id;
  await setUpAggregator(admin);
  await dsp.ok.post('/case-notes', { clientId });
  await dsp.ok.post('/incidents', {
    clientId,
    type: incidentTypes[0],
    severity: 'low',
    occurredAt: now,
    narrative: 'Ana tripped.',
  });
  const [behavior] = (await dsp.ok.get('/behaviors', { clientId })).items;
  await dsp.ok.post('/observations', {
    clientId,
    kind: 'behavior',
    behaviorId: behavior.id,
    at: now,
    value: 1,
  });
  await dsp.ok.post('/auth/login', pick(dsp, 'email', 'password'));
}

/** Seeds the demo agency, and returns the bodies that it sent to each route. */
async function seedAndRecordBodies(server) {
  const bodiesByRoute = new Map();
  const handlers = server.runtime.routes.map(route => [route, route.handler]);
  for (const [route, handler] of handlers) {
    bodiesByRoute.set(route, []);
    route.handler = context => {
      bodiesByRoute.get(route).unshift(context.request.body);
      return handler(context);
    };
  }
  await seedDemoAgency(server);
  await addMissingRecords(server.demo);
  for (const [route, handler] of handlers) {
    route.handler = handler;
  }
  return bodiesByRoute;
}

const describeState = record =>
  JSON.stringify([
    pick(record, stateFields),
    Object.keys(record).filter(field => record[field] === null),
  ]);

/** Returns, by table name, the newest record in each state that the table has. */
const readRecordsInEachState = ({ runtime, demo }) =>
  runtime.transact(demo.users.admin.orgId, async ({ store }) => {
    const recordsByTable = {};
    for (const { name } of runtime.tables) {
      const records = await store[name].findAll({
        sort: 'createdAt',
        direction: 'desc',
      });
      recordsByTable[name] = uniqBy(records, describeState);
    }
    return recordsByTable;
  });

/** Returns `{ token }` for a link of each kind to each of `signers`. */
const createSignerLinks = ({ runtime, demo }, signers) =>
  runtime.transact(demo.users.admin.orgId, context =>
    Promise.all(
      signers.flatMap(({ id, status }) =>
        (status === 'signed' ? ['link', 'copy'] : ['link']).map(async kind => ({
          token: await createSignerToken(context, id, kind),
        })),
      ),
    ),
  );

export async function prepareDemoRequests(server) {
  const bodiesByRoute = await seedAndRecordBodies(server);
  await waitForJobs(server.databaseUrl);
  // The workers would share the rolled-back transactions.
  await server.parts.queue.stop();
  const recordsByTable = await readRecordsInEachState(server);
  // Only a pending signer's input is parsed in full, so those come first.
  const signerLinks = await createSignerLinks(
    server,
    sortBy(recordsByTable.signers, signer => !isPendingSigner(signer)),
  );
  const addRelatedIds = record => ({
    role: 'dsp',
    correctionId: record.corrections?.at(-1)?.id,
    signerId: recordsByTable.signers.find(
      signer => signer.workflowId === record.id && isPendingSigner(signer),
    )?.id,
    ...record,
  });
  const listRecords = ({ url, idTable }) =>
    url.startsWith('/signing/')
      ? signerLinks
      : (recordsByTable[idTable] ?? [{}]).map(addRelatedIds);
  const { today, now, clients, users } = server.demo;
  const samplesByField = {
    clientId: clients.ana.id,
    staffId: users.dsp.id,
    orgId: users.dsp.orgId,
    password: users.dsp.password,
    currentPassword: users.dsp.password,
    refreshToken: users.dsp.session.refreshToken,
    serviceCode: 'T1019',
    from: addDays(today, -14),
    month: today.slice(0, 7),
    end: addMinutes(now, 60),
  };
  const samplesByFormat = {
    date: today,
    'date-time': now,
    email: 'sample@maple.example',
  };

  function createValueOptions(route, record) {
    function listRealValues(field, { format }) {
      const ownTable = ['id', 'ids'].includes(field) && route.table;
      const tableName = ownTable || (tablesByIdField[field] ?? 'staff');
      return format === 'uuid'
        ? recordsByTable[tableName].map(each => each.id)
        : [];
    }
    const findSample = (field, schema) =>
      field === 'id'
        ? randomUUID()
        : ((schema.format && record[field]) ??
          samplesByField[field] ??
          samplesByFormat[schema.format] ??
          listRealValues(field, schema)[0]);
    return { findSample, listRealValues };
  }

  function listInputs(route, record) {
    const options = createValueOptions(route, record);
    const recordedBodies = uniqBy(
      bodiesByRoute.get(route).filter(Boolean),
      body => Object.keys(body).join(),
    );
    const builtInputs = [false, true].map(isComplete =>
      buildValue(getInputSchema(route), null, { ...options, isComplete }),
    );
    return uniqBy(
      [...builtInputs, ...recordedBodies.slice(0, MAX_RECORDED_INPUTS)],
      input => JSON.stringify(input),
    );
  }

  return {
    createValueOptions,

    /** Returns the `{ user, record, input }` that may suit `route`. */
    listCandidates: route =>
      listRecords(route).flatMap(record =>
        listInputs(route, record).flatMap(input =>
          Object.values(users).map(user => ({ user, record, input })),
        ),
      ),
  };
}
