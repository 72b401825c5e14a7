import { readFile } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import { getButton, openLink, signIn } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test("an admin downloads the organization's data from Quick Actions", async ({
  page,
  agency,
}) => {
  await signIn(page, agency.admin);
  await openLink(page, 'Admin Panel');
  await page.getByPlaceholder(/^Search modules/).fill('export all');
  await getButton(page, 'Export all data').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Download the archive').click(),
  ]);
  const entries = unzipSync(await readFile(await download.path()));
  expect(strFromU8(entries['records/clients.jsonl'])).toContain('Ana Rivera');
});
