import {
  aggregatorConnectionSchema,
  aggregatorSettingsSchema,
} from '../../../rules/schemas/evv.js';
import { findAccount } from './accounts.js';
import {
  readSettings,
  removeSettings,
  saveSettings,
  testConnection,
} from './settings.js';

const settingsRoute = {
  url: '/evv/settings',
  permission: 'organization-manage',
};

export const settingsRoutes = [
  {
    ...settingsRoute,
    method: 'GET',
    summary: 'Read the aggregator settings, without their credentials',
    handler: readSettings,
  },
  {
    ...settingsRoute,
    method: 'PUT',
    summary: 'Set up the aggregator, and send the visits that waited for one',
    body: aggregatorSettingsSchema,
    audit: 'aggregator.update',
    handler: saveSettings,
  },
  {
    ...settingsRoute,
    method: 'DELETE',
    summary: 'Remove the aggregator settings and their credentials',
    audit: 'aggregator.remove',
    handler: removeSettings,
  },
  {
    ...settingsRoute,
    method: 'POST',
    url: '/evv/settings/test',
    summary: 'Try aggregator settings without saving them',
    body: aggregatorConnectionSchema,
    transaction: false,
    audit: 'aggregator.test',
    receipt: false,
    handler: testConnection,
  },
  {
    method: 'GET',
    url: '/evv/reason-codes',
    summary: "List the state's reason codes for a correction or a manual visit",
    permission: 'record-review',
    handler: async context => ({
      items: (await findAccount(context))?.reasonCodes ?? [],
      nextCursor: null,
    }),
  },
];
