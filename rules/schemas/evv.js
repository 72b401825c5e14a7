import * as z from 'zod';
import {
  createDigitsSchema,
  createPatchSchema,
  idSchema,
  nameSchema,
  shortTextSchema,
} from './common.js';

const createCodeSchema = maxLength => z.string().trim().min(1).max(maxLength);

/** The state's codes for a service. With `programCode`, for those clients only. */
const serviceCodesSchema = z.object({
  serviceId: idSchema,
  programCode: shortTextSchema.default(''),
  payerId: createCodeSchema(64),
  payerProgram: z.string().trim().max(9).default(''),
  procedureCode: createCodeSchema(5),
  modifiers: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^([A-Z\d]{2}( [A-Z\d]{2}){0,3})?$/, 'terms.modifiersFormat')
    .default(''),
});

export const serviceCodesSchemas = {
  sandata: serviceCodesSchema.extend({ payerProgram: createCodeSchema(9) }),
  hhaexchange: serviceCodesSchema,
};

export const reasonCodeSchema = z.object({
  code: createCodeSchema(4),
  label: nameSchema,
});

/** The values that most states use. */
export const aggregatorDefaults = {
  providerQualifier: 'MedicaidID',
  clientQualifier: 'ClientMedicaidID',
  staffQualifier: 'EmployeeCustomID',
  apiVersion: 1,
  scope: 'write:aggregator',
};

const createQualifierSchema = name =>
  createCodeSchema(20).default(aggregatorDefaults[name]);

const accessSchema = z.object({
  baseUrl: z
    .string()
    .trim()
    .max(300)
    .check(z.url({ protocol: /^https?$/ })),
  /** Blank credentials keep the stored ones. */
  username: z.string().trim().max(500).default(''),
  secret: z.string().max(500).default(''),
});

const sandataSchema = accessSchema.extend({
  kind: z.literal('sandata'),
  providerId: createCodeSchema(64),
  accountNumber: createCodeSchema(64).regex(/^[\w-]+$/),
  providerQualifier: createQualifierSchema('providerQualifier'),
  clientQualifier: createQualifierSchema('clientQualifier'),
  staffQualifier: createQualifierSchema('staffQualifier'),
});

const hhaExchangeSchema = accessSchema.extend({
  kind: z.literal('hhaexchange'),
  providerId: createDigitsSchema(9),
  officeNpi: createDigitsSchema(10).or(z.literal('')).default(''),
  officeState: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/),
  officeZip: createDigitsSchema(5),
  apiVersion: z.literal([1, 2]).default(aggregatorDefaults.apiVersion),
  scope: createCodeSchema(200).default(aggregatorDefaults.scope),
});

export const aggregatorConnectionSchema = z.discriminatedUnion('kind', [
  sandataSchema,
  hhaExchangeSchema,
]);

const createListSchema = (entrySchema, getKey) =>
  z
    .array(entrySchema)
    .min(1)
    .max(500)
    .refine(
      entries => new Set(entries.map(getKey)).size === entries.length,
      'validation.duplicate',
    );

const createCodesShape = kind => ({
  serviceCodes: createListSchema(
    serviceCodesSchemas[kind],
    entry => entry.serviceId + entry.programCode,
  ),
  reasonCodes: createListSchema(reasonCodeSchema, entry => entry.code),
  defaultReasonCode: createCodeSchema(4),
  ...createPatchSchema({}).shape,
});

export const aggregatorSettingsSchema = z
  .discriminatedUnion('kind', [
    sandataSchema.extend(createCodesShape('sandata')),
    hhaExchangeSchema.extend({
      ...createCodesShape('hhaexchange'),
      actionCode: createCodeSchema(4),
    }),
  ])
  .refine(
    ({ reasonCodes, defaultReasonCode }) =>
      reasonCodes.some(({ code }) => code === defaultReasonCode),
    { path: ['defaultReasonCode'], message: 'validation.required' },
  );

export const verifiedShareQuerySchema = z.object({
  month: z
    .string()
    .regex(/^2[01]\d\d-(0[1-9]|1[0-2])$/)
    .optional(),
});
