import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { setPageHeaders } from './responseHeaders.js';

/** A Fastify plugin that serves the build in `directory` at `/app/`, as a single-page app. */
export async function serveBrowserApp(app, { directory }) {
  app.addHook('onRequest', setPageHeaders);
  await app.register(fastifyStatic, {
    root: path.join(directory, 'assets'),
    prefix: '/app/assets/',
    preCompressed: true,
    immutable: true,
    maxAge: '1y',
    suppressWarning: true,
  });

  const createFileHandler = fileName => (request, reply) =>
    reply.sendFile(fileName, directory, { immutable: false, maxAge: 0 });

  app.get('/', (request, reply) => reply.redirect('/app/'));
  app.get('/app', (request, reply) => reply.redirect('/app/'));
  app.get('/app/sw.js', createFileHandler('sw.js'));
  app.get('/app/sign/:token', createFileHandler('sign.html'));
  app.get('/app/*', createFileHandler('index.html'));
}
