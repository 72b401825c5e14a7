import { setTimeout as sleep } from 'node:timers/promises';
import { ForbiddenError, HttpError } from '../server/http/errors.js';
import { demoLogins } from './demo/logins.js';

const isSessionRoute = ({ url }) => url.startsWith('/auth/') || url === '/me';

/** Adds the dev panel's routes, and applies its switches to every API route. */
export function registerSwitches(app, parts) {
  const switches = {
    latencyMs: 0,
    outcome: 'normal',
    aggregator: 'accept',
    hasModel: true,
  };
  const { model } = parts;

  app.addHook('onRequest', async request => {
    const { route } = request.routeOptions.config;
    if (!route) {
      return;
    }
    if (switches.latencyMs > 0) {
      await sleep(switches.latencyMs);
    }
    if (switches.outcome === 'failure') {
      throw new HttpError(500, 'server_error');
    }
    const isRefused = route.method !== 'GET' && !isSessionRoute(route);
    if (switches.outcome === 'refusal' && isRefused) {
      throw new ForbiddenError();
    }
  });

  app.get('/dev/state', async () => ({
    switches,
    logins: Object.values(demoLogins),
    mails: parts.mailer.messages.toReversed().slice(0, 20),
  }));

  app.patch('/dev/switches', async request => {
    Object.assign(switches, request.body);
    parts.aggregator.mode = switches.aggregator;
    parts.model = switches.hasModel ? model : null;
    return switches;
  });
}
