// URLs hold link tokens and search text, and error messages can quote row
// values, so a log line has only the route pattern, codes and stack frames.
import pick from 'lodash/pick.js';

// Set by Node, PostgreSQL and nodemailer. None of them holds a value.
const DIAGNOSTIC_FIELDS = [
  'code',
  'syscall',
  'table',
  'column',
  'constraint',
  'responseCode',
];
const STACK_FRAME = /^ {4}at .*:\d+:\d+\)?$/;

/** A line of the message can look like a frame, so the message goes first. */
const readFrames = ({ stack = '', message }) =>
  stack
    .replace(message, '')
    .split('\n')
    .filter(line => STACK_FRAME.test(line))
    .map(line => line.trim());

const serializeError = error => ({
  type: error.name,
  ...pick(error, DIAGNOSTIC_FIELDS),
  frames: readFrames(error),
  cause: error.cause && serializeError(error.cause),
});

const serializers = {
  req: request => ({ method: request.method, route: request.routeOptions.url }),
  err: serializeError,
};

/** Pino and Fastify both default a line's text to its error's message. */
function logMethod(args, writeLine) {
  const [fields, text] = args;
  const error = fields instanceof Error ? fields : fields?.err;
  const quotesError = error && (!text || text === error.message);
  writeLine.apply(this, quotesError ? [fields, 'error'] : args);
}

export const createLoggerOptions = level => ({
  level,
  serializers,
  hooks: { logMethod },
});
