import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { limits } from '../rules/limits.js';
import { PUBLIC } from '../rules/permissions.js';
import { serveBrowserApp } from './http/browserApp.js';
import {
  createErrorHandler,
  createRouterErrorHandler,
} from './http/errorHandler.js';
import { NotFoundError } from './http/errors.js';
import { FileResponse } from './http/FileResponse.js';
import { handleRequest } from './http/handleRequest.js';
import { registerOpenApi } from './http/openapi.js';
import { apiHeaders } from './http/responseHeaders.js';
import { startJobWorkers } from './jobs.js';
import { createLoggerOptions } from './logging.js';
import { createRuntime } from './runtime.js';

// A whole office shares one IP address, so this only stops floods.
const PUBLIC_RATE_LIMIT = { max: 3000, timeWindow: '5 minutes' };

function registerRoute(app, runtime, route) {
  app.route({
    method: route.method,
    url: route.url,
    config: {
      route,
      rateLimit: route.permission === PUBLIC && PUBLIC_RATE_LIMIT,
    },
    handler: async (request, reply) => {
      const result = await handleRequest(runtime, route, request, reply);
      reply.code(route.status).headers(apiHeaders);
      return result instanceof FileResponse
        ? result.sendTo(reply)
        : reply.send(result);
    },
  });
}

/** Parses JSON bodies, and treats an empty one as absent. */
function registerJsonParser(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body === '' ? done(null) : parseJson(request, body, done),
  );
}

/**
 * Builds the Fastify app from the `parts` that an entry point hands in:
 * `database`, `queue`, `files`, `mailer`, `aggregator`, `model`, `clock` and
 * `settings`. Job workers start when the app is ready.
 */
export async function buildServer(parts) {
  const runtime = await createRuntime(parts);
  const app = Fastify({
    logger: createLoggerOptions(parts.settings.logLevel),
    bodyLimit: limits.jsonBodyBytes,
    trustProxy: parts.settings.trustProxy,
    frameworkErrors: createRouterErrorHandler(runtime),
  });
  app.decorate('runtime', runtime);
  app.setErrorHandler(createErrorHandler(runtime));
  app.setNotFoundHandler(() => {
    throw new NotFoundError();
  });
  registerJsonParser(app);
  await app.register(rateLimit, { global: false });
  await app.register(multipart, {
    limits: { fileSize: limits.uploadBytes, files: 1, fields: 20 },
  });
  await registerOpenApi(app);
  await app.register(serveBrowserApp, {
    directory: parts.settings.browserAppDirectory,
  });
  runtime.routes.forEach(route => registerRoute(app, runtime, route));

  app.addHook('onReady', () => startJobWorkers(runtime, app.log));
  app.addHook('onClose', async () => {
    await parts.queue.stop();
    await parts.database.close();
  });
  return app;
}
