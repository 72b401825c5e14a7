import { createServices } from '../../src/createServices';
import { browserDevice } from '../../web/device';

/** Uses `fetch`, so that the panel works while the app's network is switched off. */
export async function requestJson(url, method, body) {
  const response = await fetch(url, {
    method,
    body: JSON.stringify(body),
    headers: { 'content-type': 'application/json' },
  });
  return response.json();
}

/** Stores a session the way the app does, then restarts the app into it. */
export async function signInAs({ email, password }) {
  const { sessions } = createServices({
    device: browserDevice,
    serverUrl: location.origin,
  });
  await sessions.open(
    await requestJson('/auth/login', 'POST', { email, password }),
    { password },
  );
  location.assign('/app/');
}
