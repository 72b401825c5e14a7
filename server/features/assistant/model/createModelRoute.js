import { ModelError } from '../../../adapters/modelClient.js';
import { HttpError } from '../../../http/errors.js';
import { createModelSession } from './createModelSession.js';

/** Returns a signal that aborts when the caller disconnects or has its reply. */
function createRequestSignal({ request, reply }) {
  const controller = new AbortController();
  const abort = () => controller.abort(new HttpError(400, 'request_cancelled'));
  reply.raw.once('close', abort);
  if (request.socket.destroyed) {
    abort();
  }
  return controller.signal;
}

export function requireModel({ parts }) {
  if (!parts.model) {
    throw new HttpError(503, 'model_not_set_up');
  }
}

/**
 * Builds a route that runs outside a transaction. Its handler's context also has
 * `signal`, and `openModel(client)`, which gives `runTask` or null with no model.
 */
export const createModelRoute = ({ handler, ...route }) => ({
  method: 'POST',
  permission: 'assistant-use',
  transaction: false,
  ...route,
  async handler(context) {
    const { model } = context.parts;
    const signal = createRequestSignal(context);
    const openModel = client =>
      model ? createModelSession(model, { client, signal }) : null;
    try {
      return await handler({ ...context, signal, openModel });
    } catch (error) {
      throw error instanceof ModelError
        ? new HttpError(503, `model_${error.code}`)
        : error;
    }
  },
});
