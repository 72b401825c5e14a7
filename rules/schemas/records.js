import * as z from 'zod';
import { idSchema, pageQuerySchema } from './common.js';

/** Builds the list query of a reviewed record type that has these `statuses`. */
export const createRecordQuerySchema = statuses =>
  pageQuerySchema.extend({
    sort: z
      .enum(['serviceDate', 'createdAt', 'submittedAt'])
      .default('serviceDate'),
    direction: z.enum(['asc', 'desc']).default('desc'),
    staffId: idSchema.optional(),
    clientId: idSchema.optional(),
    status: z.enum([...statuses, 'rejected', 'voided']).optional(),
  });
