import groupBy from 'lodash/groupBy.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import { aggregatorSettingsSchema } from '../../../rules/schemas/evv.js';
import {
  AggregatorError,
  isAllowedAddress,
} from '../../adapters/aggregators/http.js';
import { FieldError } from '../../http/errors.js';
import { extractChanges } from '../../http/patch.js';
import { parseInput } from '../../http/requestInput.js';
import { findAccount } from './accounts.js';
import { queueForNewAddress, queueMatchingLogs } from './queueTransfers.js';

const waitsForAggregator = { evvStatus: 'queued', evvNotice: 'no_aggregator' };

export const countWaitingVisits = ({ orgStore, organization }) =>
  organization.evvEnabled ? orgStore.serviceLogs.count(waitsForAggregator) : 0;

/** Lists the services, each with the `billingCodes` that payers have for it. */
async function listServices({ orgStore }) {
  const services = await orgStore.services.findAll({
    fields: ['code', 'name', 'evvRequired', 'active'],
    sort: 'searchText',
  });
  const terms = await orgStore.serviceTerms.findAll({
    fields: ['serviceId', 'procedureCode', 'modifiers'],
    sort: 'createdAt',
  });
  const termsByService = groupBy(terms, 'serviceId');
  return services.map(service => ({
    ...service,
    billingCodes: (termsByService[service.id] ?? []).map(each => ({
      procedureCode: each.procedureCode,
      modifiers: each.modifiers.join(' '),
    })),
  }));
}

/** Returns the settings that the organization has already entered elsewhere. */
async function readSuggestedSettings({ store, orgStore }) {
  const { aggregatorStateCode } = await orgStore.organizations.get(
    orgStore.orgId,
  );
  const profile = await store.billingProfiles.find(
    {},
    { fields: ['npi', 'zip'] },
  );
  return {
    officeState: aggregatorStateCode,
    ...(profile && {
      officeNpi: profile.npi,
      officeZip: profile.zip.slice(0, 5),
    }),
  };
}

export async function readSettings(context) {
  const account = await findAccount(context);
  return {
    settings: account && omit(account, 'credentials'),
    suggestedSettings: await readSuggestedSettings(context),
    allowedHosts: context.parts.settings.aggregatorHosts,
    waitingCount: await countWaitingVisits(context),
    services: await listServices(context),
  };
}

/** Stored credentials are never sent to another address than their own. */
async function resolveAccount(context, { username, secret, ...values }) {
  const settings = { ...values, baseUrl: new URL(values.baseUrl).origin };
  if (!isAllowedAddress(context.parts.settings, settings.baseUrl)) {
    throw new FieldError('baseUrl', 'aggregator_host_not_allowed');
  }
  const stored = await findAccount(context);
  const kept =
    stored?.baseUrl === settings.baseUrl && stored.kind === settings.kind
      ? stored.credentials
      : {};
  const credentials = {
    username: username || kept.username,
    secret: secret || kept.secret,
  };
  for (const [field, value] of Object.entries(credentials)) {
    if (!value) {
      throw new FieldError(field, 'required');
    }
  }
  return { ...settings, credentials };
}

/** With `base`, only the fields that it names replace the stored settings. */
async function mergeEdit(context) {
  const { base, ...values } = context.body;
  const stored = await findAccount(context);
  if (!base || stored?.kind !== values.kind) {
    return values;
  }
  const touched = pick(values, Object.keys(base), 'username', 'secret');
  const changes = extractChanges(stored, { ...touched, base });
  return parseInput(
    aggregatorSettingsSchema,
    { ...stored, ...changes },
    context.translate,
  );
}

export async function saveSettings(context) {
  const { orgStore } = context;
  const accounts = orgStore.aggregatorAccounts;
  const id = orgStore.orgId;
  await orgStore.acquireLock('aggregator-settings');
  const values = await mergeEdit(context);
  const { credentials, ...settings } = await resolveAccount(context, values);
  const stored = await findAccount(context);
  if (stored) {
    await accounts.update(id, { settings, credentials });
  } else {
    await accounts.insert({ id, settings, credentials });
  }
  if (stored?.baseUrl !== settings.baseUrl) {
    await queueForNewAddress(context, settings);
  }
  await queueMatchingLogs(context, waitsForAggregator);
  return readSettings(context);
}

export async function removeSettings(context) {
  await context.orgStore.aggregatorAccounts.removeWhere({});
  await context.orgStore.aggregatorPeople.removeWhere({});
  return readSettings(context);
}

export async function testConnection({ parts, transact, body }) {
  const account = await transact(context => resolveAccount(context, body));
  try {
    await parts.aggregator.connect(account).testConnection();
    return { isConnected: true };
  } catch (error) {
    if (!(error instanceof AggregatorError)) {
      throw error;
    }
    return { isConnected: false, cause: error.code, message: error.message };
  }
}
