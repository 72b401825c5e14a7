import helmet from 'helmet';

const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      upgradeInsecureRequests: null,
      imgSrc: ["'self'", 'data:', 'blob:'],
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    },
  },
});

export function setResponseHeaders(request, reply, done) {
  // Lets the app tell this server's replies from a captive portal's or a proxy's.
  reply.header('x-kithline', '1');
  setSecurityHeaders(request.raw, reply.raw, done);
}
