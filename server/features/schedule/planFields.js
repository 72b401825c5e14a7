import { isActiveStaff } from '../../../rules/staff.js';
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

async function resolveClients({ store, today }, clientIds) {
  const clients = await store.clients.findAll({
    where: { id: { in: clientIds } },
    fields: ['displayName', 'dischargedOn'],
  });
  if (clients.length < clientIds.length) {
    throw new NotFoundError();
  }
  const discharged = clients.find(
    ({ dischargedOn }) => dischargedOn && dischargedOn <= today,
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

/** Checks the records that `values` refer to, and adds their ids and names. */
export async function resolvePlanFields(context, values) {
  const resolved = { ...values };
  for (const [field, resolve] of Object.entries(resolvers)) {
    if (field in values) {
      Object.assign(resolved, await resolve(context, values[field]));
    }
  }
  return resolved;
}
