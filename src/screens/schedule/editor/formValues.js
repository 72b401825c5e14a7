import pick from 'lodash/pick';
import * as z from 'zod';
import { isVisit } from '../../../../rules/occurrences';
import { newAssignmentSchema } from '../../../../rules/schemas/schedule';
import { toInstant } from '../../../../rules/time';

// The form's fields are named like the request's, so that errors find them. Those
// that refer to a record hold the picked record itself.

export const toPlan = ({ kind, ...values }) => ({
  ...values,
  staffId: values.staffId?.id ?? null,
  clientIds: values.clientIds.map(client => client.id),
  serviceCode: (kind === 'visit' && values.serviceCode?.code) || null,
  siteId: values.siteId?.id ?? null,
  title: kind === 'activity' ? values.title : null,
});

export const assignmentFormSchema = z.preprocess(toPlan, newAssignmentSchema);

export const createBlankValues = (date, timeZone) => ({
  kind: 'visit',
  staffId: null,
  clientIds: [],
  serviceCode: null,
  siteId: null,
  title: '',
  picture: null,
  start: toInstant(date, '09:00', timeZone),
  end: toInstant(date, '11:00', timeZone),
  recurrence: null,
  note: '',
});

export function toFormValues(occurrence) {
  const { staffId, serviceId, siteId } = occurrence;
  return {
    ...pick(occurrence, 'picture', 'start', 'end', 'recurrence', 'note'),
    kind: isVisit(occurrence) ? 'visit' : 'activity',
    staffId: staffId && { id: staffId, displayName: occurrence.staffName },
    clientIds: occurrence.clients,
    serviceCode: serviceId && {
      id: serviceId,
      code: occurrence.serviceCode,
      name: occurrence.serviceName,
    },
    siteId: siteId && { id: siteId, name: occurrence.siteName },
    title: occurrence.title ?? '',
  };
}
