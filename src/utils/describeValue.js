import startCase from 'lodash/startCase';
import {
  dateSchema,
  idSchema,
  instantSchema,
} from '../../rules/schemas/common';

const ENUM_VALUE_PATTERN = /^[a-z][a-zA-Z_]*$/;

/** Returns a field's `value` as text for the user, without its ids and booleans. */
export function describeValue(value, format) {
  if (typeof value === 'object' || value === undefined) {
    return Object.values(value ?? {})
      .map(each => describeValue(each, format))
      .filter(Boolean)
      .join(', ');
  }
  if (typeof value === 'boolean' || idSchema.safeParse(value).success) {
    return '';
  }
  if (dateSchema.safeParse(value).success) {
    return format.toDate(value);
  }
  if (instantSchema.safeParse(value).success) {
    return format.toDateTime(value);
  }
  return ENUM_VALUE_PATTERN.test(value) ? startCase(value) : String(value);
}
