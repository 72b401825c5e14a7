import { validateInput } from '../../rules/validation.js';
import { FieldError, HttpError } from './errors.js';

const MAX_IDEMPOTENCY_KEY_LENGTH = 200;
const MAX_REPORTED_FIELDS = 20;

/** Returns `input` parsed by `schema`, or throws a 400 that names each field. */
export function parseInput(schema, input, translate) {
  const { data, fields } = validateInput(schema, input, translate);
  if (!fields) {
    return data;
  }
  const entries = Object.entries(fields).slice(0, MAX_REPORTED_FIELDS);
  throw new HttpError(400, 'invalid', {
    params: { problems: entries.map(entry => entry.join(': ')).join(' ') },
    details: { fields: Object.fromEntries(entries) },
  });
}

export const parseRouteInput = (route, request, translate) => ({
  body: route.body && parseInput(route.body, request.body ?? {}, translate),
  query: route.query && parseInput(route.query, request.query, translate),
});

export function readIdempotencyKey(request) {
  const key = request.headers['idempotency-key'];
  if (key?.length > MAX_IDEMPOTENCY_KEY_LENGTH) {
    throw new FieldError('Idempotency-Key', 'malformed_request');
  }
  return request.method === 'GET' ? undefined : key;
}

/** Returns how far the device's clock is ahead of `now`; 0 if it didn't say. */
export const readClockSkewMs = (request, now) =>
  Date.parse(request.headers['x-device-time']) - Date.parse(now) || 0;
