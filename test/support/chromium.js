import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// The omnibox pages cost over a second of CPU for each new browser context. This
// flag replaces Playwright's own list, so it repeats those that use the network.
const DISABLED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'MediaRouter',
  'DialMediaRouteProvider',
  'OptimizationHints',
  'HttpsUpgrades',
  'Translate',
];

/** Returns Playwright's launch options for CHROMIUM_PATH or the one on PATH. */
export function getChromiumLaunchOptions() {
  const { CHROMIUM_PATH } = process.env;
  const executablePath = (CHROMIUM_PATH ? [CHROMIUM_PATH] : EXECUTABLE_NAMES)
    .map(name => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error(
      'Chromium is missing: put it on PATH or set CHROMIUM_PATH.',
    );
  }
  return {
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      `--disable-features=${DISABLED_FEATURES}`,
    ],
  };
}
