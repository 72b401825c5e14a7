import { readdirSync, readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import axe from 'axe-core';

const SCREENS_DIRECTORY = new URL('../../../src/screens/', import.meta.url);
const FAILING_IMPACTS = ['serious', 'critical'];
const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
  resultTypes: ['violations'],
  preload: false,
  selectors: false,
};
// A dotted name that isn't part of an address, or an unfilled placeholder.
const RAW_KEY_PATTERN = /(?<!\S)[a-z]\w+(\.[a-z]\w+)+(?!\S)|{{\w+}}/g;
const FILE_NAME_PATTERN = /\.(pdf|csv|xlsx|png|jpg|txt|edi|zip)$/;
const FAILURE_PATTERN = /This couldn't be loaded|ran into a problem/g;

/** Returns each `path` that an area's `index.js` declares. */
export const listDeclaredPaths = () =>
  readdirSync(SCREENS_DIRECTORY, { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(({ name }) => new URL(`${name}/index.js`, SCREENS_DIRECTORY))
    .flatMap(
      file => readFileSync(file, 'utf8').match(/(?<=\bpath: ')[^']+/g) ?? [],
    );

/** Fills the `:name` segments of `path` from `params`. The rest become the query. */
export function buildUrl(path, params = {}) {
  const query = new URLSearchParams(params);
  const pathname = path.replace(/\/:(\w+)(\??)/g, (_, name, optionalMark) => {
    const value = query.get(name);
    if (!value && !optionalMark) {
      throw new Error(`The screen "${path}" needs an example of "${name}"`);
    }
    query.delete(name);
    return value ? `/${value}` : '';
  });
  return `/app/${pathname}?${query}`;
}

/** Navigates as the browser's history buttons do, with no reload. */
export async function navigateInApp(page, url) {
  await page.evaluate(target => {
    window.history.pushState(null, '', target);
    window.dispatchEvent(new PopStateEvent('popstate'));
  }, url);
}

/** A long list keeps a spinner at its end, so only those in view count. */
const hasSpinnerInView = page =>
  page.evaluate(async () => {
    await new Promise(resolve => window.requestIdleCallback(resolve));
    return [...document.querySelectorAll('[aria-label^="Loading"]')].some(
      spinner =>
        spinner.checkVisibility() &&
        spinner.getBoundingClientRect().top < window.innerHeight,
    );
  });

async function waitUntilSettled(page) {
  await expect
    .poll(() => hasSpinnerInView(page), { intervals: [50] })
    .toBe(false);
  // A sheet has too little contrast while it fades in.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(({ effect }) => effect.getTiming().iterations === Infinity),
  );
}

/** axe reports such a scroller only if today's content overflows it. */
const findUnfocusableScrollers = page =>
  page.evaluate(() =>
    [...document.querySelectorAll('div:not([tabindex], [aria-hidden=true])')]
      .filter(
        element =>
          element.checkVisibility() &&
          /auto|scroll/.test(window.getComputedStyle(element).overflow) &&
          !element.closest('[aria-hidden=true]') &&
          !element.querySelector('[tabindex="0"], input, textarea'),
      )
      .map(element => `unfocusable scroller: ${element.innerText}`),
  );

const readVisibleText = page =>
  page.evaluate(() =>
    [
      document.body.innerText,
      ...[...document.querySelectorAll('[aria-label], [placeholder]')]
        .filter(element => element.checkVisibility())
        .flatMap(element => [element.ariaLabel, element.placeholder]),
    ].join('\n'),
  );

export const installAxe = page => page.addInitScript(axe.source);

/** Returns the violations, raw message keys and failures on screen. axe skips the selectors in `exclude`. */
export async function findScreenProblems(page, exclude = []) {
  await waitUntilSettled(page);
  const violations = await page.evaluate(
    async runArguments => (await window.axe.run(...runArguments)).violations,
    [{ exclude }, AXE_OPTIONS],
  );
  const text = await readVisibleText(page);
  return [
    ...violations
      .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
      .map(
        ({ id, nodes: [node] }) => `${id}: ${node.failureSummary} ${node.html}`,
      ),
    ...(await findUnfocusableScrollers(page)),
    ...(text.match(RAW_KEY_PATTERN) ?? []).filter(
      key => !FILE_NAME_PATTERN.test(key),
    ),
    ...(text.match(FAILURE_PATTERN) ?? []),
  ];
}
