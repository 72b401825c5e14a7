import { readLink, takeMail } from '../support/accounts.js';
import { requireSignInCode, takeSignInCode } from '../support/signInCodes.js';
import { startShift } from '../support/visits.js';
import {
  getButton,
  getField,
  getText,
  openLink,
  signIn,
  submitCredentials,
} from './support/actions.js';
import { expect, setDeviceLocation, test } from './support/fixtures.js';

async function unlock(page, { password }) {
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Unlock').click();
}

test('the idle lock covers an open sheet, and gives its text back offline', async ({
  page,
  context,
  agency,
}) => {
  const shift = await startShift(agency);
  await page.clock.install();
  await setDeviceLocation(page, 50);
  await signIn(page, agency.dsp);
  await page.goto(`/app/shifts/${shift.id}/active`);
  await getButton(page, 'Add activity').click();
  await context.setOffline(true);
  const details = page.getByRole('textbox', { name: 'Details (optional)' });
  await page.clock.fastForward('10:00');
  await details.pressSequentially('Soup');
  await page.clock.fastForward('10:00');
  await details.pressSequentially('!');

  await page.clock.fastForward('15:00');
  await expect(getText(page, 'Kithline is locked')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(details).toHaveCount(0);
  await unlock(page, agency.dsp);
  await expect(details).toHaveValue('Soup!');
});

test('a colleague takes over a shared tablet offline', async ({
  page,
  context,
  agency,
}) => {
  async function openUserSwitcher() {
    await openLink(page, 'Settings');
    await getButton(page, 'Switch user').click();
  }
  await signIn(page, agency.dsp);
  await openUserSwitcher();
  await getButton(page, 'Go to sign-in').click();
  await submitCredentials(page, agency.manager);
  await expect(getText(page, 'Hello, Daniel')).toBeVisible();

  await context.setOffline(true);
  await openUserSwitcher();
  await page.getByRole('button', { name: 'Maya Thompson' }).click();
  await unlock(page, agency.dsp);
  await expect(getText(page, 'Hello, Maya')).toBeVisible();
});

test('a forgotten password is reset, and sign-in still asks for the code', async ({
  page,
  agency,
  server,
}) => {
  const { email, orgId } = agency.dsp;
  const password = 'a brand new password';
  await requireSignInCode(server, orgId);
  await page.goto('/app/');
  await getButton(page, 'Forgot password').click();
  await getField(page, 'E-mail address').fill(email);
  await getButton(page, 'Send link').click();
  await page.goto(readLink(await takeMail(server, email)));
  await getField(page, 'New password').fill(password);
  await getButton(page, 'Set password').click();
  await submitCredentials(page, { email, password });
  await getField(page, 'Code').fill(await takeSignInCode(server, email));
  await getButton(page, 'Verify').click();
  await expect(getText(page, 'Hello, Maya')).toBeVisible();
});
