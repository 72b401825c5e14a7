import uniqBy from 'lodash/uniqBy.js';
import * as z from 'zod';
import { toClaimText } from '../billing/claimData.js';
import { isValidNpi } from '../billing/npi.js';
import { billingUnits, roundingRules } from '../billing/units.js';
import {
  createDigitsSchema,
  createPatchSchema,
  dateSchema,
  idSchema,
  nameSchema,
  shortTextSchema,
} from './common.js';

const MAX_MODIFIERS = 4;
const MAX_RATE_CENTS = 1000000;
const PO_BOX = /\b(P\.? ?O\.? ?B(OX)?|POST OFFICE BOX|LOCK ?BOX)(\b|\d)|^BOX\b/;

export const placesOfService = ['12', '14', '11', '18', '03', '02', '10', '99'];

const createCodeSchema = (pattern, message) =>
  shortTextSchema.toUpperCase().regex(pattern, message);

/** Accepts the usual separators, and yields `digitCount` digits. */
const createSeparatedDigitsSchema = digitCount =>
  shortTextSchema
    .overwrite(text => text.replace(/[\s().-]/g, ''))
    .pipe(createDigitsSchema(digitCount));

const claimTextSchema = nameSchema.refine(
  text => toClaimText(text).length >= 2,
  'validation.claimText',
);

const tradingIdSchema = createCodeSchema(
  /^([A-Z0-9-]{2,15})?$/,
  'validation.tradingId',
);

const profileShape = {
  legalName: claimTextSchema,
  npi: shortTextSchema.refine(
    npi => npi === '' || isValidNpi(npi),
    'validation.npi',
  ),
  medicaidProviderId: tradingIdSchema,
  taxId: createSeparatedDigitsSchema(9),
  taxonomyCode: createCodeSchema(/^([A-Z0-9]{9}X)?$/),
  street: claimTextSchema.refine(
    street => !PO_BOX.test(toClaimText(street)),
    'validation.poBox',
  ),
  city: claimTextSchema,
  state: createCodeSchema(/^[A-Z]{2}$/),
  zip: createSeparatedDigitsSchema(9),
  contactName: claimTextSchema,
  phone: createSeparatedDigitsSchema(10),
};

export const billingProfileFields = Object.keys(profileShape);

/** A provider without an NPI is identified by its Medicaid provider id. */
export const billingProfileSchema = z
  .object(profileShape)
  .refine(profile => profile.npi || profile.medicaidProviderId, {
    path: ['npi'],
    message: 'validation.required',
  });

export const billingProfilePatchSchema = createPatchSchema(profileShape);

export const payerIdFields = ['payerCode', 'submitterId', 'receiverId'];

export const payerDefaults = {
  rounding: 'per_visit',
  requiresAuthorization: true,
  requiresEvv: true,
  electronicClaims: true,
  payerCode: '',
  submitterId: '',
  receiverId: '',
};

const payerShape = {
  name: claimTextSchema,
  rounding: z.enum(roundingRules).optional(),
  requiresAuthorization: z.boolean().optional(),
  requiresEvv: z.boolean().optional(),
  electronicClaims: z.boolean().optional(),
  payerCode: tradingIdSchema.optional(),
  submitterId: tradingIdSchema.optional(),
  receiverId: tradingIdSchema.optional(),
};

export const payerSchema = z
  .object({ id: idSchema.optional(), ...payerShape })
  .superRefine((values, context) => {
    const payer = { ...payerDefaults, ...values };
    for (const field of payerIdFields) {
      if (payer.electronicClaims && !payer[field]) {
        const message = 'validation.required';
        context.addIssue({ code: 'custom', path: [field], message });
      }
    }
  });

export const payerPatchSchema = createPatchSchema(payerShape);

const rateSchema = z.object({
  startDate: dateSchema,
  cents: z
    .number()
    .int('validation.rate')
    .min(1, 'validation.rate')
    .max(MAX_RATE_CENTS, 'validation.rate'),
  groupSize: z.number().int().min(1).max(100).default(1),
  modifier: createCodeSchema(
    /^([A-Z0-9]{2})?$/,
    'validation.modifiers',
  ).default(''),
});

const hasDistinctRates = rates =>
  uniqBy(rates, rate => `${rate.startDate} ${rate.groupSize}`).length ===
  rates.length;

const termsShape = {
  procedureCode: createCodeSchema(/^[A-Z0-9]{5}$/, 'validation.procedureCode'),
  modifiers: z
    .array(shortTextSchema.toUpperCase())
    .max(MAX_MODIFIERS)
    .refine(
      modifiers => modifiers.every(modifier => /^[A-Z0-9]{2}$/.test(modifier)),
      'validation.modifiers',
    ),
  unit: z.enum(billingUnits),
  placeOfService: z.enum(placesOfService),
  rates: z
    .array(rateSchema)
    .max(100)
    .refine(hasDistinctRates, 'validation.duplicateRate'),
};

export const serviceTermsSchema = z
  .object({
    id: idSchema.optional(),
    payerId: idSchema,
    serviceId: idSchema,
    ...termsShape,
  })
  .refine(
    ({ modifiers, rates }) =>
      modifiers.length < MAX_MODIFIERS || !rates.some(rate => rate.modifier),
    { path: ['modifiers'], message: 'validation.modifiers' },
  );

export const serviceTermsPatchSchema = createPatchSchema(termsShape);
