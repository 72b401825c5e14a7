import * as z from 'zod';
import { idSchema, nameSchema, shortTextSchema } from './common.js';

const createCodeSchema = maxLength => z.string().trim().min(1).max(maxLength);

const createDigitsSchema = limit =>
  z
    .string()
    .trim()
    .refine(text => /^\d+$/.test(text) && text.length === limit, {
      message: 'validation.digits',
      params: { limit },
    });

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

const commonShape = {
  baseUrl: z
    .string()
    .trim()
    .max(300)
    .check(z.url({ protocol: /^https?$/ })),
  /** Blank credentials keep the stored ones. */
  username: z.string().trim().max(500).default(''),
  secret: z.string().max(500).default(''),
  reasonCodes: z.array(reasonCodeSchema).min(1).max(200),
  defaultReasonCode: createCodeSchema(4),
};

const createKindSchema = (kind, shape) =>
  z.object({
    kind: z.literal(kind),
    serviceCodes: z.array(serviceCodesSchemas[kind]).min(1).max(500),
    ...commonShape,
    ...shape,
  });

export const aggregatorSettingsSchema = z
  .discriminatedUnion('kind', [
    createKindSchema('sandata', {
      providerId: createCodeSchema(64),
      accountNumber: createCodeSchema(64).regex(/^[\w-]+$/),
      providerQualifier: createCodeSchema(20).default('MedicaidID'),
      clientQualifier: createCodeSchema(20).default('ClientMedicaidID'),
      staffQualifier: createCodeSchema(20).default('EmployeeCustomID'),
    }),
    createKindSchema('hhaexchange', {
      providerId: createDigitsSchema(9),
      officeNpi: createDigitsSchema(10).or(z.literal('')).default(''),
      officeState: z
        .string()
        .toUpperCase()
        .regex(/^[A-Z]{2}$/),
      officeZip: createDigitsSchema(5),
      apiVersion: z.literal([1, 2]).default(1),
      scope: createCodeSchema(200).default('write:aggregator'),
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
