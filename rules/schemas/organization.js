import * as z from 'zod';
import { isTimeZone } from '../time.js';
import {
  createPatchSchema,
  emailSchema,
  idSchema,
  interfaceLanguageSchema,
  nameSchema,
  pageQuerySchema,
} from './common.js';

const timeZoneSchema = nameSchema.refine(isTimeZone, 'validation.timeZone');

export const newOrganizationSchema = z.object({
  name: nameSchema,
  timezone: timeZoneSchema,
  adminName: nameSchema,
  adminEmail: emailSchema,
});

export const organizationPatchSchema = createPatchSchema({
  name: nameSchema,
  timezone: timeZoneSchema,
  evvEnabled: z.boolean(),
  aggregatorStateCode: z
    .string()
    .toUpperCase()
    .regex(/^([A-Z]{2})?$/),
  defaultLanguage: interfaceLanguageSchema,
  weekStartDay: z.number().int().min(0).max(6),
  idleLockMinutes: z.number().int().min(1).max(240),
});

export const serviceCodeSchema = z.string().trim().min(1).max(40);

const serviceShape = {
  name: nameSchema,
  evvRequired: z.boolean().optional(),
  active: z.boolean().optional(),
};

export const newServiceSchema = z.object({
  id: idSchema.optional(),
  code: serviceCodeSchema,
  ...serviceShape,
});

export const servicePatchSchema = createPatchSchema(serviceShape);

export const serviceQuerySchema = pageQuerySchema.extend({
  active: z.stringbool().optional(),
});
