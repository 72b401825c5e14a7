import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';

// Screens lower in the stack stay in the page, hidden. These skip them.

export const getButton = (scope, name) =>
  scope.getByRole('button', { name, exact: true });

export const getText = (scope, text) =>
  scope.getByText(text).filter({ visible: true });

export const getField = (scope, label) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });

export const getSheet = page => page.getByRole('dialog').last();

export const getTitle = (page, name) =>
  page.getByRole('heading', { name, level: 1 });

export async function submitCredentials(page, { email, password }) {
  await getField(page, 'E-mail address').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

export async function signIn(page, user) {
  await page.goto('/app/');
  await submitCredentials(page, user);
  await expect(getTitle(page, 'Home')).toBeVisible();
}

/** Follows a sidebar link, opening the drawer first on a phone. */
export async function openLink(page, label) {
  if (page.viewportSize().width <= 768) {
    await getButton(page, 'Open menu').click();
  }
  await page
    .getByRole('navigation')
    .getByText(label, { exact: true })
    .first()
    .click();
}

/** Opens the picker labelled `label`, and chooses `option`. */
export async function pickOption(page, label, option) {
  await page
    .getByRole('button', { name: `${label}:` })
    .last()
    .click();
  await getSheet(page).getByText(option, { exact: true }).click();
}

/** Clicks `control`, and returns the bytes of the file that it downloads. */
export async function downloadFile(control) {
  const [download] = await Promise.all([
    control.page().waitForEvent('download'),
    control.click(),
  ]);
  return readFile(await download.path());
}

/** From Home, goes through the first-time explainer to the clock-in screen. */
export async function openClockIn(page) {
  await getButton(page, 'Start shift').first().click();
  await getButton(page, 'Continue').click();
}

export async function clockIn(page) {
  await openClockIn(page);
  await getButton(page, 'Clock in').click();
  await expect(getTitle(page, 'Active shift')).toBeVisible();
}

export async function clockOut(page) {
  await getButton(page, 'End shift').click();
  await getButton(page, 'Clock out').click();
  await expect(getField(page, 'Narrative')).toBeVisible();
}
