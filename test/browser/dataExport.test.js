import { strFromU8, unzipSync } from 'fflate';
import {
  downloadFile,
  getButton,
  openLink,
  signIn,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test("an admin downloads the organization's data from Quick Actions", async ({
  page,
  agency,
}) => {
  await signIn(page, agency.admin);
  await openLink(page, 'Admin Panel');
  await page.getByPlaceholder(/^Search modules/).fill('export all');
  await getButton(page, 'Export all data').click();
  const entries = unzipSync(
    await downloadFile(getButton(page, 'Download the archive')),
  );
  expect(strFromU8(entries['records/clients.jsonl'])).toContain('Ana Rivera');
});
