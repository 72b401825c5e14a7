import helmet from 'helmet';

/** The headers of every API reply. None of those may run or be framed as a page. */
export const apiHeaders = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
  // Lets the app tell this server's replies from a captive portal's or a proxy's.
  'x-kithline': '1',
};

const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      upgradeInsecureRequests: null,
      imgSrc: ["'self'", 'data:', 'blob:'],
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    },
  },
});

/** The `onRequest` hook of the browser app's pages and assets. */
export const setPageHeaders = (request, reply, done) =>
  setSecurityHeaders(request.raw, reply.raw, done);
