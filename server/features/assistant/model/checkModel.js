import * as z from 'zod';
import { ModelError } from '../../../adapters/modelClient.js';

const checkTask = {
  name: 'check',
  instructions: 'This is a connection check. Set "ok" to true.',
  data: {},
  schema: z.object({ ok: z.boolean() }),
  maxTokens: 100,
  timeoutMs: 20000,
};

/** Sends a real task, since a server can be up while its model is missing. */
export async function checkModel({ parts, openModel, translate }) {
  const runTask = openModel();
  if (!runTask) {
    return { status: 'not_set_up' };
  }
  const modelName = parts.model.name;
  try {
    await runTask(checkTask);
    return { status: 'answering', modelName };
  } catch (error) {
    if (!(error instanceof ModelError)) {
      throw error;
    }
    return {
      status: 'failing',
      modelName,
      message: translate(`errors.model_${error.code}`),
    };
  }
}
