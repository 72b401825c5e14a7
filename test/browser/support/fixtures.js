import { test as base, expect } from '@playwright/test';
import { createAgency, getPointFromHome } from '../../support/agency.js';
import {
  CLOCK_OFFSET_MS,
  installTestClock,
  shiftDate,
} from '../../support/clock.js';
import { startTestServer } from '../../support/startTestServer.js';
import { signIn } from './actions.js';

installTestClock();

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

export const test = base.extend({
  browserClockOffsetMs: [CLOCK_OFFSET_MS, { option: true }],

  /** Moves `Date` to the test clock in every context that the test opens. */
  browserClock: [
    async ({ browser, browserClockOffsetMs }, provide) => {
      const installClock = context =>
        context.addInitScript(shiftDate, browserClockOffsetMs);
      browser.on('context', installClock);
      await provide();
      browser.off('context', installClock);
    },
    { auto: true },
  ],

  /** The real routes on PostgreSQL, serving the built app. One per worker. */
  server: [
    // Playwright requires a destructuring pattern here.
    async ({}, provide) => {
      const server = await startTestServer({ store: 'postgres' });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  /** A new organization for each test. */
  agency: async ({ server }, provide) => {
    server.parts.aggregator.mode = 'accept';
    await provide(await createAgency(server));
    server.parts.clock.reset();
  },

  /** Uncaught errors of the app, any of which fails the test. */
  pageErrors: async ({}, provide) => {
    const errors = [];
    await provide(errors);
    expect(errors).toEqual([]);
  },

  page: ({ page, pageErrors }, provide) =>
    provide(page.on('pageerror', error => pageErrors.push(error.stack))),

  /** `(user, viewport)` resolves to the page of a second device, signed in. */
  signInOnOtherDevice: async ({ browser, baseURL, pageErrors }, provide) => {
    const context = await browser.newContext({ baseURL });
    await provide(async (user, viewport) => {
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error.stack));
      await page.setViewportSize(viewport);
      await signIn(page, user);
      return page;
    });
    await context.close();
  },
});

/** Grants location, with a fix `distanceM` from the agency's client. */
export async function setDeviceLocation(page, distanceM, accuracy = 10) {
  const { lat: latitude, lng: longitude } = getPointFromHome(distanceM);
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude, longitude, accuracy });
}

export { expect };
