import swagger from '@fastify/swagger';
import * as z from 'zod';
import { PUBLIC } from '../../rules/permissions.js';

const toJsonSchema = schema =>
  z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });

function describeRoute(route) {
  const permissions = [route.permission].flat().join(' or ');
  return {
    summary: route.summary,
    description: `Access: ${permissions}.`,
    tags: [route.url.split('/')[1]],
    security: route.permission === PUBLIC ? [] : [{ bearerToken: [] }],
    response: { [route.status]: { description: 'Success' } },
    ...(route.body && { body: toJsonSchema(route.body) }),
    ...(route.query && { querystring: toJsonSchema(route.query) }),
  };
}

/** Serves `/openapi.json`, generated from the route declarations. */
export async function registerOpenApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Kithline', version: '1' },
      components: {
        securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: ({ url, route: { config } }) => ({
      url,
      schema: config?.route ? describeRoute(config.route) : { hide: true },
    }),
  });
  app.get('/openapi.json', async () => app.swagger());
}
