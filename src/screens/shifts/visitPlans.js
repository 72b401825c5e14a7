import pick from 'lodash/pick';

const planFields = [
  'assignmentId',
  'occurrenceStart',
  'groupId',
  'serviceCode',
  'serviceName',
  'siteId',
];

/** Returns what `clockIn` needs to start `occurrence` with `client`. */
export const toVisit = (occurrence, client) => ({
  ...pick(occurrence, planFields),
  clientId: client.id,
  clientName: client.displayName,
});

export const isShiftOfOccurrence = (shift, occurrence) =>
  shift.assignmentId === occurrence.assignmentId &&
  shift.occurrenceStart === occurrence.occurrenceStart;
