import { setTimeout as sleep } from 'node:timers/promises';
import PQueue from 'p-queue';
import { AggregatorError } from './http.js';

// HHAeXchange allows five calls a second.
const CALL_SPACING_MS = 205;
const REFUSAL_STATUSES = [400, 422];

/**
 * Its `callApi(method, path, payload)` keeps to the rate limit, reuses
 * the access token, and renews it when it has expired.
 */
export function createSession(account, requestJson) {
  const calls = new PQueue({ concurrency: 1 });
  let accessToken = null;

  function sendRequest(path, init) {
    const reply = calls.add(() => requestJson(path, init));
    calls.add(() => sleep(CALL_SPACING_MS));
    return reply;
  }

  async function renewToken() {
    const { body } = await sendRequest('/identity/connect/token', {
      method: 'POST',
      refusalStatuses: REFUSAL_STATUSES,
      body: new URLSearchParams({
        grant_type: 'client_credentials',
        client_id: account.credentials.username,
        client_secret: account.credentials.secret,
        scope: account.scope,
      }),
    });
    if (!body.access_token) {
      throw new AggregatorError('credentials', `No token: ${body.error}`, {
        isUndelivered: true,
      });
    }
    accessToken = body.access_token;
  }

  const sendAuthorized = (method, path, payload) =>
    sendRequest(`/api/v${account.apiVersion}${path}`, {
      method,
      refusalStatuses: REFUSAL_STATUSES,
      headers: {
        Authorization: `Bearer ${accessToken}`,
        ...(payload && { 'Content-Type': 'application/json' }),
      },
      body: payload && JSON.stringify(payload),
    });

  async function callApi(...request) {
    if (accessToken) {
      try {
        return await sendAuthorized(...request);
      } catch (error) {
        if (error.code !== 'credentials') {
          throw error;
        }
      }
    }
    await renewToken();
    return sendAuthorized(...request);
  }

  return { renewToken, callApi };
}
