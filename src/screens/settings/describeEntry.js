import pickBy from 'lodash/pickBy';
import { joinText } from '../../utils/joinText';

// The request fields that a person types, and so can correct after a refusal.
const textFields = [
  'title',
  'narrative',
  'body',
  'followUp',
  'location',
  'peopleInvolved',
  'antecedent',
  'intervention',
  'note',
  'reason',
];

export const getEntryTitle = ({ items: [item] }, t) =>
  t(`outbox.${item.label.key}`);

export const describeOrigin = ({ items: [item] }, format) =>
  joinText(
    item.label.clientName,
    item.savedAt &&
      `${format.toMonthDay(item.savedAt)}, ${format.toTime(item.savedAt)}`,
  );

/** Returns the typed values of `entry`, and any such field that its refusal names. */
export function getTypedValues({ items: [{ request, refusal }] }) {
  const presentFields = textFields.filter(
    field =>
      typeof request.data?.[field] === 'string' || refusal?.fields?.[field],
  );
  return Object.fromEntries(
    presentFields.map(field => [field, request.data?.[field] ?? '']),
  );
}

export const hasTypedText = entry =>
  Object.values(getTypedValues(entry)).some(Boolean);

/** Returns the server's versions of the conflicting fields, except text and ids. */
export const getOtherConflicts = ({ items: [{ refusal }] }) =>
  pickBy(
    refusal.current,
    (value, field) => !textFields.includes(field) && !field.endsWith('Id'),
  );
