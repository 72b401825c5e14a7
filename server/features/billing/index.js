import { authorizationReadPermissions } from '../../../rules/billing/authorizations.js';
import { adjustmentRoutes } from './adjustments.js';
import { findAtRiskIds } from './authorizations/atRisk.js';
import { authorizationRoutes } from './authorizations/routes.js';
import { holdReleaseRoutes } from './cycles/holdReleases.js';
import { cycleRoutes } from './cycles/routes.js';
import { cycleTables } from './cycles/tables.js';
import { billingListeners } from './listeners.js';
import { payerRoutes } from './setup/payers.js';
import { profileRoutes } from './setup/profile.js';
import { serviceTermsRoutes } from './setup/serviceTerms.js';
import { setupTables } from './setup/tables.js';

export default {
  tables: [...setupTables, ...cycleTables],
  routes: [
    ...profileRoutes,
    ...payerRoutes,
    ...serviceTermsRoutes,
    ...authorizationRoutes,
    ...cycleRoutes,
    ...holdReleaseRoutes,
    ...adjustmentRoutes,
  ],
  listeners: billingListeners,
  counters: {
    cyclesToExport: {
      permission: 'billing-manage',
      count: ({ store, today }) =>
        store.billingCycles.count({
          status: { ne: 'exported' },
          periodEnd: { lt: today },
        }),
    },
    billingAdjustments: {
      permission: 'billing-manage',
      count: ({ store }) =>
        store.billingAdjustments.count({ resolvedAt: null }),
    },
    authorizationsAtRisk: {
      permission: authorizationReadPermissions,
      count: async context => (await findAtRiskIds(context)).length,
    },
  },
};
