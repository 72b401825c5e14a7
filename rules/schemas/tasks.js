import * as z from 'zod';
import {
  createPatchSchema,
  idSchema,
  instantSchema,
  nameSchema,
  pageQuerySchema,
  remarkSchema,
} from './common.js';

const taskStatusSchema = z.enum(['open', 'done']);

const taskShape = {
  title: nameSchema,
  note: remarkSchema.optional(),
  assigneeId: idSchema.optional(),
  clientId: idSchema.nullish(),
  dueAt: instantSchema.nullish(),
  status: taskStatusSchema.optional(),
  /** An offline device says when the task was completed. */
  completedAt: instantSchema.nullish(),
};

export const newTaskSchema = z.object({
  id: idSchema.optional(),
  incidentId: idSchema.nullish(),
  ...taskShape,
});

export const taskPatchSchema = createPatchSchema(taskShape);

export const taskQuerySchema = pageQuerySchema.extend({
  status: taskStatusSchema.optional(),
  overdue: z.stringbool().optional(),
  assigneeId: idSchema.optional(),
  clientId: idSchema.optional(),
  incidentId: idSchema.optional(),
});
