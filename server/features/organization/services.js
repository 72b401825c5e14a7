import { toSearchText } from '../../../rules/searchText.js';
import { FieldError } from '../../http/errors.js';
import { joined } from '../../store/defineTable.js';

/** The joins of a table that has a `serviceId` column. */
export const joinedServiceFields = {
  serviceCode: joined('serviceId', 'services', 'code'),
  serviceName: joined('serviceId', 'services', 'name'),
};

export const toServiceRow = service => ({
  ...service,
  searchText: toSearchText(service.name, service.code),
});

export async function getServiceByCode(store, code) {
  const service = await store.services.find({ code });
  if (!service) {
    throw new FieldError('serviceCode', 'unknown_service', { code });
  }
  return service;
}
