import { limits } from '../../rules/limits.js';
import { HttpError } from './errors.js';
import { apiHeaders } from './responseHeaders.js';

const frameworkErrorCodes = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
  429: 'too_many_requests',
};

function toHttpError(error, request) {
  if (error instanceof HttpError) {
    return error;
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const code = frameworkErrorCodes[error.statusCode];
    const maxBytes = request.isMultipart()
      ? limits.uploadBytes
      : limits.jsonBodyBytes;
    const params = { megabytes: maxBytes / 2 ** 20 };
    return code
      ? new HttpError(error.statusCode, code, { params })
      : new HttpError(400, 'malformed_request');
  }
  return new HttpError(500, 'server_error');
}

/** Creates the Fastify handler that answers `{ code, message, fields? }`. */
export const createErrorHandler = runtime => (error, request, reply) => {
  const { status, code, params, field, details } = toHttpError(error, request);
  if (status >= 500) {
    request.log.error({ req: request, status, err: error }, 'request failed');
  }
  const translate = runtime.getTranslator(request.headers['accept-language']);
  const message = translate(`errors.${code}`, params);
  const fields = field && { [field]: message };
  return reply
    .code(status)
    .headers(apiHeaders)
    .send({ code, message, fields, ...details });
};

/** Handles a URL that the router can't parse. */
export const createRouterErrorHandler = runtime => (error, request, reply) =>
  createErrorHandler(runtime)(
    new HttpError(error.statusCode, 'malformed_request'),
    request,
    reply,
  );
