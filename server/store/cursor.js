import * as z from 'zod';
import {
  dateSchema,
  idSchema,
  instantSchema,
} from '../../rules/schemas/common.js';
import { FieldError } from '../http/errors.js';
import { cleanText } from './rowCodec.js';

const sortValueSchemas = {
  uuid: idSchema,
  text: z.string().transform(cleanText),
  integer: z.int32(),
  date: dateSchema,
  timestamp: instantSchema,
};

export const encodeCursor = (row, sortField) =>
  Buffer.from(JSON.stringify([row[sortField], row.id])).toString('base64url');

/** Returns the `{ value, id }` of the previous page's last row. */
export function decodeCursor(cursor, sortColumn) {
  try {
    const [value, id] = JSON.parse(Buffer.from(cursor, 'base64url'));
    return {
      value: sortValueSchemas[sortColumn.type].nullable().parse(value),
      id: idSchema.parse(id),
    };
  } catch {
    throw new FieldError('cursor', 'invalid_cursor');
  }
}
