import * as z from 'zod';
import { addressSchema } from './address.js';
import {
  contentLanguageSchema,
  createPatchSchema,
  dateSchema,
  emailSchema,
  idSchema,
  nameSchema,
  pageQuerySchema,
  reasonSchema,
  remarkSchema,
  shortTextSchema,
} from './common.js';

export const contactSchema = z.object({
  name: nameSchema,
  relationship: shortTextSchema.default(''),
  phone: shortTextSchema.default(''),
  email: z.union([emailSchema, z.literal('')]).default(''),
  language: contentLanguageSchema.default('en'),
  guardian: z.boolean().default(false),
  emergency: z.boolean().default(false),
});

export const sexes = ['female', 'male', 'unknown'];

const clientShape = {
  displayName: nameSchema,
  firstName: shortTextSchema.optional(),
  lastName: shortTextSchema.optional(),
  sex: z.enum(sexes).optional(),
  dob: dateSchema.nullish(),
  medicaidId: shortTextSchema.optional(),
  language: contentLanguageSchema.optional(),
  programCodes: z.array(nameSchema).max(50).optional(),
  diagnosisCodes: z.array(nameSchema).max(12).optional(),
  addresses: z.array(addressSchema).max(20).optional(),
  contacts: z.array(contactSchema).max(20).optional(),
  allergies: z.array(nameSchema).max(50).optional(),
  alerts: z.array(reasonSchema).max(50).optional(),
  communication: remarkSchema.optional(),
};

export const newClientSchema = z.object({
  id: idSchema.optional(),
  ...clientShape,
});

export const clientPatchSchema = createPatchSchema(clientShape);

export const clientIdentitySchema = newClientSchema.pick({
  id: true,
  displayName: true,
  firstName: true,
  lastName: true,
  dob: true,
  medicaidId: true,
});

export const dischargeSchema = z.object({
  dischargedOn: dateSchema.optional(),
});

export const rosterViews = [
  'current',
  'incomplete',
  'unassigned',
  'discharged',
];

export const rosterQuerySchema = pageQuerySchema.extend({
  view: z.enum(rosterViews).default('current'),
});

export const clientQuerySchema = pageQuerySchema.extend({
  discharged: z.union([z.stringbool(), z.literal('any')]).default(false),
});
