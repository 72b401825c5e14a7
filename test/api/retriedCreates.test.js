import { createRecordCreator } from '../../src/api/createRecordCreator.js';
import { setUpServer } from '../support/describeOnEachStore.js';
import { faults } from '../support/faultyProxy.js';
import { setUpAppDevice } from '../support/sync/appDevice.js';

describe('a create that is retried', () => {
  const app = setUpAppDevice(setUpServer({ store: 'memory' }));

  /** Returns the `save(values)` of a newly opened form for a record under `path`. */
  function openForm(path) {
    const { http, localValues } = app.services.workspace;
    const { id, createRecord } = createRecordCreator(localValues, path);
    const sendRequest = async config => (await http.request(config)).data;
    return values =>
      createRecord(values, {
        create: data => sendRequest({ method: 'POST', url: path, data }),
        update: data =>
          sendRequest({ method: 'PATCH', url: `${path}/${id}`, data }),
      });
  }

  /** Sends a create that meets `fault`, and returns `retryCreate(edits)`. */
  async function failFirstCreate(path, values, fault) {
    await app.signIn(app.agency.admin);
    const save = openForm(path);
    app.proxy.setFault(fault);
    await expect(save(values)).rejects.toThrow();
    app.proxy.setFault(faults.none);
    return edits => save({ ...values, ...edits });
  }

  describe('in a reopened form', () => {
    const sam = { displayName: 'Sam Lee' };
    const bea = { displayName: 'Bea Lee' };
    const listClients = async () =>
      (await app.agency.admin.ok.get('/clients', { q: 'Lee' })).items;

    test('leaves one record after a lost reply', async () => {
      await failFirstCreate('/clients', sam, faults.loseReply);
      await openForm('/clients')(sam);
      expect(await listClients()).toMatchObject([sam]);
    });

    test("doesn't overwrite the stored record with another", async () => {
      await failFirstCreate('/clients', sam, faults.loseReply);
      await expect(openForm('/clients')(bea)).rejects.toMatchObject({
        code: 'createdEarlier',
      });
      await openForm('/clients')(bea);
      expect(await listClients()).toMatchObject([bea, sam]);
    });

    test('saves other values if the first request never arrived', async () => {
      await failFirstCreate('/clients', sam, faults.dropRequest);
      await openForm('/clients')(bea);
      expect(await listClients()).toMatchObject([bea]);
    });
  });

  test.each(['loseReply', 'dropRequest'])(
    'leaves one record with the edits after %s',
    async faultName => {
      const { admin } = app.agency;
      const task = { title: 'Call the pharmacy', assigneeId: admin.id };
      const retryCreate = await failFirstCreate(
        '/tasks',
        task,
        faults[faultName],
      );
      await retryCreate({ title: 'Call the clinic' });
      expect((await admin.ok.get('/tasks')).items).toMatchObject([
        { title: 'Call the clinic' },
      ]);
    },
  );

  test("fails if the stored record can't take an edit", async () => {
    const service = { name: 'Music therapy', code: 'MUSIC' };
    const retryCreate = await failFirstCreate(
      '/services',
      service,
      faults.loseReply,
    );
    await expect(retryCreate({ code: 'MUSIC2' })).rejects.toMatchObject({
      code: 'alreadyCreated',
    });
  });
});
