import { addDays } from '../../rules/time.js';
import { createAgency, endCaseload } from '../support/agency.js';
import { describeOnEachStore } from '../support/describeOnEachStore.js';
import { addColleague } from '../support/schedule.js';
import { getMinutesAgo } from '../support/visits.js';

describeOnEachStore('tasks', server => {
  let agency, manager, dsp, client;

  beforeEach(async () => {
    agency = await createAgency(server);
    ({ manager, dsp, client } = agency);
  });

  const buildTask = values => ({
    title: 'Refill the prescription',
    assigneeId: dsp.id,
    clientId: client.id,
    ...values,
  });
  const createTask = values => manager.ok.post('/tasks', buildTask(values));
  const listTitles = async (user, query) =>
    (await user.ok.get('/tasks', query)).items.map(task => task.title);

  test("completing keeps the device's time", async () => {
    const { id } = await createTask();
    const completion = {
      status: 'done',
      completedAt: getMinutesAgo(agency, 90),
    };
    expect(await dsp.ok.patch(`/tasks/${id}`, completion)).toMatchObject(
      completion,
    );
  });

  test('reopening clears the completion time', async () => {
    const { id } = await createTask({ status: 'done' });
    const task = await dsp.ok.patch(`/tasks/${id}`, { status: 'open' });
    expect(task).toMatchObject({ status: 'open', completedAt: null });
  });

  test('the overdue filter gives open tasks past their due time', async () => {
    const dueAt = getMinutesAgo(agency, 5);
    await createTask({ title: 'Overdue', dueAt });
    await createTask({ title: 'Done', dueAt, status: 'done' });
    await createTask({ title: 'Later', dueAt: getMinutesAgo(agency, -5) });
    expect(await listTitles(dsp, { overdue: true })).toEqual(['Overdue']);
  });

  test('a search matches words of the title', async () => {
    await createTask();
    await createTask({ title: 'Call the pharmacy' });
    expect(await listTitles(dsp, { q: 'PHARM' })).toEqual([
      'Call the pharmacy',
    ]);
  });

  describe('that follow up an incident', () => {
    let incidentId;

    beforeEach(async () => {
      ({ id: incidentId } = await manager.ok.post('/incidents', {
        clientId: client.id,
      }));
      await createTask({ title: 'Fix the rail', incidentId });
    });

    test('are listed by that incident', async () => {
      await createTask();
      expect(await listTitles(manager, { incidentId })).toEqual([
        'Fix the rail',
      ]);
    });

    test("don't reveal the incident to their assignee", async () => {
      const { items } = await dsp.ok.get('/tasks');
      expect(items).toEqual([expect.not.objectContaining({ incidentId })]);
    });
  });

  test('the creator can delete a task', async () => {
    await manager.ok.delete(`/tasks/${(await createTask()).id}`);
    expect(await listTitles(dsp)).toEqual([]);
  });

  test("a DSP can't delete a task that a manager gave them", async () => {
    expect((await dsp.delete(`/tasks/${(await createTask()).id}`)).status).toBe(
      403,
    );
  });

  test("a DSP doesn't see a colleague's task for the same client", async () => {
    await createTask();
    expect(await listTitles(await addColleague(agency, [client]))).toEqual([]);
  });

  test('a task is hidden once its client has left the caseload', async () => {
    await createTask();
    await endCaseload(agency, dsp, addDays(agency.today, -1));
    expect(await listTitles(dsp)).toEqual([]);
  });

  test('the assignee must have the client on their caseload', async () => {
    const { id: assigneeId } = await addColleague(agency, []);
    const reply = await manager.post('/tasks', buildTask({ assigneeId }));
    expect(reply.body.code).toBe('assignee_off_caseload');
  });
});
