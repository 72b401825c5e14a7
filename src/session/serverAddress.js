// Kept beside the tokens: iOS keeps the keychain, but not storage, on reinstall.
const SERVER_URL_KEY = 'server-url';

export const readServerUrl = ({ secureStore }) =>
  secureStore.getItem(SERVER_URL_KEY);

/** Remembers `serverUrl`, or throws if Kithline doesn't answer there. */
export async function connectToServer(services, serverUrl) {
  await services.publicHttp.request({ baseURL: serverUrl, url: '/health' });
  await services.device.secureStore.setItem(SERVER_URL_KEY, serverUrl);
  services.serverUrl = serverUrl;
}
