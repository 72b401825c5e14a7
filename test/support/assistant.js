import { createModelClient } from '../../server/adapters/modelClient.js';
import { startModelServer } from '../standIns/modelServer.js';
import { addClient, createAgency } from './agency.js';

export const ENGLISH_NOTE =
  'Ana made her own lunch today and was proud of the result.';
export const SPANISH_NOTE =
  'Ana preparó su propio almuerzo y estaba orgullosa del resultado.';

/**
 * Returns helpers for a suite, which also gain `agency`, `manager`, `dsp` and
 * `client`. Each test starts with a new client and no model.
 */
export function setUpAssistant(server) {
  const modelServer = {};
  const fixture = {
    modelServer,

    connectModel(options) {
      server.parts.model = createModelClient(
        { aiUrl: modelServer.url, aiModel: 'local-model', aiKey: 'test-key' },
        { retryDelaysMs: [0, 0], ...options },
      );
    },

    scriptModel(...replies) {
      fixture.connectModel();
      modelServer.script(...replies);
    },

    post: (user, action, body) =>
      user.post(`/ai/${action}`, { clientId: fixture.client.id, ...body }),

    submitNote: (body, values) =>
      fixture.dsp.ok.post('/case-notes', {
        clientId: fixture.client.id,
        body,
        submittedAt: server.parts.clock.now(),
        ...values,
      }),
  };

  beforeAll(async () => {
    Object.assign(modelServer, await startModelServer());
    const agency = await createAgency(server);
    Object.assign(fixture, {
      agency,
      manager: agency.manager,
      dsp: agency.dsp,
    });
  });
  beforeEach(async () => {
    const { admin, manager, dsp } = fixture.agency;
    server.parts.model = null;
    fixture.client = await addClient(admin, [manager, dsp], {
      displayName: 'Ana Rivera',
    });
  });
  afterAll(() => modelServer.stop());
  return fixture;
}
