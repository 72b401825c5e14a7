import { STAND_IN_HOST } from '../standIns/aggregator.js';
import { TEST_SECRET, TEST_USERNAME } from '../standIns/aggregatorServer.js';
import { ACCOUNT_NUMBER } from '../standIns/sandataServer.js';
import { waitUntil } from './waitUntil.js';

export const PAYER_ID = 'ODM';
export const FORGOT_CODE = '209';

const kindSettings = {
  sandata: { providerId: '7654321', accountNumber: ACCOUNT_NUMBER },
  hhaexchange: {
    providerId: '123456789',
    officeState: 'OH',
    officeZip: '43215',
    actionCode: '123',
  },
};

/** Returns a valid body for `PUT /evv/settings`, with codes for every service. */
export async function buildAggregatorSettings(admin, values = {}) {
  const { kind = 'sandata' } = values;
  const { services } = await admin.ok.get('/evv/settings');
  return {
    kind,
    ...kindSettings[kind],
    baseUrl: `https://${STAND_IN_HOST}`,
    username: TEST_USERNAME,
    secret: TEST_SECRET,
    serviceCodes: services.map(({ id, code }) => ({
      serviceId: id,
      payerId: PAYER_ID,
      payerProgram: 'IO',
      procedureCode: code,
      modifiers: 'U1',
    })),
    reasonCodes: [
      { code: FORGOT_CODE, label: 'Staff forgot to clock out' },
      { code: '222', label: 'Other' },
    ],
    defaultReasonCode: '222',
    ...values,
  };
}

export const setUpAggregator = async (admin, values) =>
  admin.ok.put('/evv/settings', await buildAggregatorSettings(admin, values));

/** Resolves to the log once it has `evvStatus`. */
export const waitForEvvStatus = (user, { id }, evvStatus) =>
  waitUntil(async () => {
    const log = await user.ok.get(`/service-logs/${id}`);
    return log.evvStatus === evvStatus && log;
  });
