import max from 'lodash/max.js';
import { isDischargedBefore } from '../../../rules/clientDetails.js';
import { isActiveStaff } from '../../../rules/staff.js';
import { toLocalDate } from '../../../rules/time.js';
import { FieldError, NotFoundError } from '../../http/errors.js';
import { getServiceByCode } from '../organization/services.js';

async function resolveStaff({ store }, staffId) {
  const member =
    staffId &&
    (await store.staff.get(staffId, {
      fields: ['displayName', 'role', 'active'],
    }));
  if (member && !isActiveStaff(member)) {
    throw new FieldError('staffId', 'staff_not_schedulable');
  }
  return { staffName: member?.displayName ?? null };
}

async function resolveClients(context, clientIds, start) {
  const { store, organization, today } = context;
  const clients = await store.clients.findAll({
    where: { id: { in: clientIds } },
    fields: ['displayName', 'dischargedOn'],
  });
  if (clients.length < clientIds.length) {
    throw new NotFoundError();
  }
  const firstDate = max([today, toLocalDate(start, organization.timezone)]);
  const discharged = clients.find(client =>
    isDischargedBefore(client, firstDate),
  );
  if (discharged) {
    throw new FieldError('clientIds', 'client_not_schedulable', {
      name: discharged.displayName,
    });
  }
  return {};
}

async function resolveService({ store }, serviceCode) {
  const service = serviceCode && (await getServiceByCode(store, serviceCode));
  if (service && !service.active) {
    throw new FieldError('serviceCode', 'service_retired');
  }
  return { serviceId: service?.id ?? null, serviceName: service?.name ?? null };
}

async function resolveSite({ store }, siteId) {
  const site = siteId && (await store.sites.get(siteId, { fields: ['name'] }));
  return { siteName: site?.name ?? null };
}

const resolvers = {
  staffId: resolveStaff,
  clientIds: resolveClients,
  serviceCode: resolveService,
  siteId: resolveSite,
};

/**
 * Checks the records that `values` refer to, for a plan that begins at the instant
 * `start`, and adds their ids and names.
 */
export async function resolvePlanFields(context, values, start) {
  const resolved = { ...values };
  for (const [field, resolve] of Object.entries(resolvers)) {
    if (field in values) {
      Object.assign(resolved, await resolve(context, values[field], start));
    }
  }
  return resolved;
}
