// URLs hold link tokens and search text, and error messages can quote row
// values, so a log line has only the route pattern and the stack frames.
const serializers = {
  req: request => ({ method: request.method, route: request.routeOptions.url }),
  err: error => ({
    type: error.name,
    code: error.code,
    constraint: error.constraint,
    frames: error.stack?.split('\n').filter(line => /^\s+at /.test(line)),
  }),
};

export const createLoggerOptions = level => ({ level, serializers });
