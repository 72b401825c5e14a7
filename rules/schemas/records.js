import * as z from 'zod';
import { idSchema, instantSchema, pageQuerySchema } from './common.js';

/** An offline device says when the author submitted. */
export const submissionSchema = z.object({
  submittedAt: instantSchema.optional(),
});

/** With `submittedAt`, the record is submitted as soon as it is created. */
export const newRecordSchema = submissionSchema.extend({
  id: idSchema.optional(),
  createdAt: instantSchema.optional(),
});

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
