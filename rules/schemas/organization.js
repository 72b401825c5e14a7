import * as z from 'zod';
import { isTimeZone } from '../time.js';
import { addressSchema } from './address.js';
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
  signInCodeRequired: z.boolean(),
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

const siteShape = {
  name: nameSchema,
  address: addressSchema,
  active: z.boolean().optional(),
};

export const newSiteSchema = z.object({
  id: idSchema.optional(),
  ...siteShape,
});

export const sitePatchSchema = createPatchSchema(siteShape);

/** The query of the service list and of the site list. */
export const catalogQuerySchema = pageQuerySchema.extend({
  active: z.stringbool().optional(),
});
