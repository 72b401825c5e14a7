import fc from 'fast-check';
import { matchesSearch } from '../../rules/searchText.js';
import { readPages } from '../../server/store/readPages.js';
import { createAgency } from '../support/agency.js';
import { describeOnEachStore } from '../support/describeOnEachStore.js';

// Few characters, so that random queries match several names.
const createText = (maxWordLength, maxWordCount) =>
  fc
    .array(
      fc.string({
        unit: fc.constantFrom('a', 'Á', 'a', 'ñ', 'N', '𠮷', '%'),
        minLength: 1,
        maxLength: maxWordLength,
      }),
      { minLength: 1, maxLength: maxWordCount },
    )
    .map(words => words.join(' '));

async function searchNames(member, q, limit = 3) {
  const names = [];
  const listPage = ({ cursor }) =>
    member.ok.get('/clients', { q, limit, ...(cursor && { cursor }) });
  for await (const client of readPages(listPage)) {
    names.push(client.displayName);
  }
  return names;
}

describeOnEachStore('client search', server => {
  let admin, dsp, client;
  beforeEach(async () => {
    ({ admin, dsp, client } = await createAgency(server));
  });

  test('its pages hold exactly the matching names, in list order', async () => {
    for (const displayName of fc.sample(createText(9, 3), 30)) {
      await admin.ok.post('/clients', { displayName });
    }
    const allNames = await searchNames(admin, '', 50);
    await fc.assert(
      fc.asyncProperty(createText(4, 2), async query => {
        expect(await searchNames(admin, query)).toEqual(
          allNames.filter(name => matchesSearch(name, query)),
        );
      }),
      { numRuns: 40 },
    );
  });

  test('a renamed client is found by the new name only', async () => {
    await admin.ok.patch(`/clients/${client.id}`, {
      displayName: 'Ana Okafor',
      lastName: 'Okafor',
    });
    expect(await searchNames(admin, 'ana kafo')).toEqual(['Ana Okafor']);
    expect(await searchNames(admin, 'rivera')).toEqual([]);
  });

  test('it leaves out a discharged client', async () => {
    await admin.ok.post(`/clients/${client.id}/discharge`);
    expect(await searchNames(admin, 'rivera')).toEqual([]);
  });

  test("it leaves out clients who aren't on the caseload", async () => {
    await admin.ok.post('/clients', { displayName: 'Luis Rivera' });
    expect(await searchNames(dsp, 'rivera')).toEqual(['Ana Rivera']);
  });
});
