import { fileURLToPath } from 'node:url';
import { createServer } from 'vite';

const PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const APP_PAGE = 'dev/web/index.html';
const SIGNER_PAGE = 'web/sign.html';

/** Answers page navigations as the real server does, with the dev entry point. */
const pageRouting = {
  name: 'kithline-page-routing',
  configureServer(server) {
    server.middlewares.use((request, response, next) => {
      const isPage =
        request.headers.accept?.includes('text/html') ||
        request.url === '/app/';
      if (isPage && request.url.startsWith('/app/')) {
        const page = request.url.startsWith('/app/sign/')
          ? SIGNER_PAGE
          : APP_PAGE;
        request.url = `/app/${page}`;
        request.originalUrl = request.url;
      }
      next();
    });
  },
  // The signer's page has relative URLs, and is served under its link's path.
  transformIndexHtml: (html, { path }) =>
    path === `/${SIGNER_PAGE}`
      ? [{ tag: 'base', attrs: { href: `/app/${SIGNER_PAGE}` } }]
      : [],
};

/** Serves the app from source, and passes every other path on to `apiUrl`. */
export async function startViteServer({ port, apiUrl }) {
  const server = await createServer({
    root: PROJECT_DIRECTORY,
    appType: 'mpa',
    logLevel: 'warn',
    plugins: [pageRouting],
    optimizeDeps: { entries: [APP_PAGE, SIGNER_PAGE] },
    server: {
      host: '127.0.0.1',
      port,
      strictPort: true,
      proxy: { '^/(?!app/)': apiUrl },
      watch: {
        ignored: ['**/android/**', '**/ios/**', '**/.cache/**', '**/dist/**'],
      },
    },
  });
  await server.listen();
  return server;
}
