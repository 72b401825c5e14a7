import * as z from 'zod';
import {
  dateSchema,
  idSchema,
  pageQuerySchema,
  shortTextSchema,
} from './common.js';

export const auditFilterSchema = z
  .object({
    staffId: idSchema,
    clientId: idSchema,
    action: shortTextSchema,
    from: dateSchema,
    to: dateSchema,
  })
  .partial();

export const auditQuerySchema = pageQuerySchema.extend(auditFilterSchema.shape);
