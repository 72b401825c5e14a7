import { createI18n } from './i18n';
import { createRegistry } from './navigation/createRegistry';
import { areas } from './screens';
import { createSessionServices } from './session/createSessionServices';

/** Creates the long-lived objects that screens reach through `useServices`. */
export function createServices({ device, serverUrl, allowsPlainHttp = false }) {
  const i18n = createI18n(areas);
  if (device.setPageLanguage) {
    device.setPageLanguage(i18n.language);
    i18n.on('languageChanged', device.setPageLanguage);
  }
  return Object.assign(createSessionServices({ device, serverUrl, i18n }), {
    registry: createRegistry(areas),
    asksForServerUrl: !serverUrl,
    allowsPlainHttp,
  });
}
