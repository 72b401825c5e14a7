import { createAgency } from '../support/agency.js';
import { describeOnEachStore } from '../support/describeOnEachStore.js';
import { createDraftLog } from '../support/visits.js';

async function readAllIds(user, query) {
  const ids = [];
  let cursor = '';
  do {
    const page = await user.ok.get('/service-logs', {
      ...query,
      limit: 1,
      cursor,
    });
    ids.push(...page.items.map(item => item.id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

describeOnEachStore('service log lists', server => {
  let agency;
  // In order of creation. The last two are the manager's unsubmitted drafts.
  const logs = [];

  beforeAll(async () => {
    agency = await createAgency(server);
    const { dsp, manager } = agency;
    for (const [author, day] of [
      [dsp, 12],
      [dsp, 10],
      [dsp, 14],
      [manager, 11],
      [manager, 13],
    ]) {
      const clockInAt = `2026-12-${day}T15:00:00Z`;
      logs.push(
        await createDraftLog({ ...agency, dsp: author }, { clockInAt }),
      );
    }
    for (const index of [2, 0, 1]) {
      await dsp.ok.post(`/service-logs/${logs[index].id}/submit`);
    }
  });

  test.each([
    ['serviceDate', 'desc', [2, 4, 0, 3, 1]],
    ['createdAt', 'desc', [4, 3, 2, 1, 0]],
    ['submittedAt', 'desc', [4, 3, 1, 0, 2]],
    ['submittedAt', 'asc', [2, 0, 1, 3, 4]],
  ])('pages follow %s %s', async (sort, direction, expectedIndexes) => {
    const ids = await readAllIds(agency.manager, { sort, direction });
    expect(ids).toEqual(expectedIndexes.map(index => logs[index].id));
  });

  test('the staff filter keeps only that person', async () => {
    const ids = await readAllIds(agency.manager, {
      staffId: agency.manager.id,
    });
    expect(ids).toEqual([logs[4].id, logs[3].id]);
  });

  test('a row has names and no narrative', async () => {
    const { items } = await agency.admin.ok.get('/service-logs');
    expect(items[0]).toMatchObject({
      clientName: 'Ana Rivera',
      staffName: 'Maya Thompson',
    });
    expect(items[0]).not.toHaveProperty('narrative');
  });
});
