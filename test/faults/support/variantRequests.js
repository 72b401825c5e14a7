import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';
import minBy from 'lodash/minBy.js';
import pickBy from 'lodash/pickBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { limits } from '../../../rules/limits.js';
import { buildPdf, buildUpload } from '../../support/documents.js';
import { getInputSchema, getRouteName } from './demoRequests.js';
import { generateVariants } from './schemaInputs.js';

const MAX_BASE_REQUESTS = 2;
const MAX_REPORTED_FAILURES = 3;
const JSON_TYPE = 'application/json';
const NESTING_DEPTH = 100000;

const malformedBodies = [
  [JSON_TYPE, '{"id":'],
  [JSON_TYPE, '{"__proto__":{"id":1}}'],
  [JSON_TYPE, '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH)],
  [JSON_TYPE, `"${'x'.repeat(limits.jsonBodyBytes)}"`],
  ['text/plain', 'text'],
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=x', '--x\r\nContent-Disposition: form-da'],
];

const uploadsByRouteName = {
  'POST /clients/:id/documents': await buildPdf(['Support plan']),
  'POST /imports/clients':
    'First name,Last name,Date of birth\nAl,Li,1990-01-02',
  'POST /imports/staff': 'Name,Email,Role\nBo Wu,bo@maple.example,dsp',
};

/** Runs `sendAll` with no effect on the records, so that no variant masks the next. */
export async function runWithRollback({ parts: { database } }, sendAll) {
  const { transact } = database;
  database.transact = (orgId, work) =>
    transact(orgId, async transaction => {
      const result = await work(transaction);
      await transaction.executeSql('ROLLBACK AND CHAIN');
      return result;
    });
  try {
    return await sendAll();
  } finally {
    database.transact = transact;
  }
}

const buildPath = (route, record) =>
  route.url.replace(/:(\w+)/g, (match, name) => record[name] ?? randomUUID());

const omitUndefined = input => pickBy(input, value => value !== undefined);

const toQueryString = input =>
  new URLSearchParams(
    Object.entries(omitUndefined(input)).flatMap(([name, value]) =>
      [value].flat().map(each => [name, each]),
    ),
  );

/** For a `FormData`, `inject` replaces the content type. */
function encodeBody(route, input) {
  const upload = uploadsByRouteName[getRouteName(route)];
  return upload
    ? buildUpload(upload, 'file', omitUndefined(input))
    : route.body && JSON.stringify(input);
}

async function sendRequest(server, route, request) {
  const { user, record, input, rawBody } = request;
  const path = buildPath(route, record);
  const [contentType, payload] = rawBody ?? [
    JSON_TYPE,
    encodeBody(route, input),
  ];
  const { statusCode, body } = await server.app.inject({
    method: route.method,
    url: route.query ? `${path}?${toQueryString(input)}` : path,
    headers: {
      authorization: `Bearer ${user.session.accessToken}`,
      'content-type': contentType,
    },
    payload,
  });
  // The model's stand-in writes only English and Spanish.
  const hasFailed = statusCode >= 500 && !body.includes('model_wrong_language');
  return {
    ...request,
    route,
    status: statusCode,
    hasFailed,
    createdId: statusCode === 201 && JSON.parse(body).id,
  };
}

export async function sendRequests(server, route, requests) {
  const results = [];
  for (const request of requests) {
    results.push(await sendRequest(server, route, request));
  }
  return results;
}

/** Prefers accepted requests of different roles, then one that passes validation. */
export function chooseBaseRequests(route, results) {
  const schema = route.body ?? route.query;
  const accepted = results.filter(({ status }) => status < 300);
  const rankRefusal = ({ status, input }) =>
    Number([403, 404].includes(status)) +
    Number(schema?.safeParse(input).success === false);
  return accepted.length > 0
    ? uniqBy(accepted, 'user.role').slice(0, MAX_BASE_REQUESTS)
    : [minBy(results, rankRefusal)];
}

export function listVariants(demoRequests, route, base) {
  const inputs = generateVariants(
    getInputSchema(route),
    null,
    base.input,
    demoRequests.createValueOptions(route, base.record),
  );
  return [
    ...Array.from(inputs, input => ({ ...base, input })),
    ...malformedBodies.map(rawBody => ({ ...base, rawBody })),
  ];
}

const describeFailure = ({ route, status, user, record, input, rawBody }) =>
  inspect(
    {
      route: getRouteName(route),
      status,
      role: user.role,
      state: record.status,
      input: rawBody ?? input,
    },
    { depth: 5, maxStringLength: 50, maxArrayLength: 2, breakLength: Infinity },
  );

export const describeFailures = results =>
  results
    .filter(result => result.hasFailed)
    .slice(0, MAX_REPORTED_FAILURES)
    .map(describeFailure);
