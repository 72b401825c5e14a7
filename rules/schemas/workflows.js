import * as z from 'zod';
import { formLimits } from '../forms.js';
import { workflowFilters } from '../workflows.js';
import {
  contentLanguageSchema,
  createPatchSchema,
  dateSchema,
  emailSchema,
  idSchema,
  nameSchema,
  pageQuerySchema,
  reasonSchema,
  shortTextSchema,
} from './common.js';
import {
  createValuesSchema,
  signatureImageSchema,
  uncheckedValuesSchema,
} from './forms.js';

/** With `userId`, the address and the defaults come from that member's record. */
export const signerSchema = z
  .object({
    userId: idSchema.nullable().default(null),
    name: shortTextSchema.default(''),
    email: z
      .union([emailSchema, z.literal('')], 'validation.email')
      .default(''),
    language: contentLanguageSchema.optional(),
    /** True if they sign on a staff member's device, and get no request by mail. */
    inPerson: z.boolean().default(false),
    /** False if they only countersign, and leave the signer's fields to others. */
    answersFields: z.boolean().default(true),
  })
  .refine(signer => signer.userId || signer.name, {
    path: ['name'],
    message: 'validation.required',
  })
  .refine(signer => signer.userId || signer.inPerson || signer.email, {
    path: ['email'],
    message: 'validation.required',
  });

const signerListSchema = z.array(signerSchema).max(formLimits.signerCount);

const workflowShape = {
  name: nameSchema,
  formInstanceId: idSchema,
  signers: signerListSchema.optional(),
  inOrder: z.boolean().optional(),
  expiresOn: dateSchema.nullish(),
};

export const newWorkflowSchema = z.object({
  id: idSchema.optional(),
  ...workflowShape,
});

export const sendableWorkflowSchema = newWorkflowSchema.extend({
  signers: signerListSchema.min(1, 'formTerms.needsSigner'),
});

export const workflowPatchSchema = createPatchSchema(workflowShape);

export const workflowQuerySchema = pageQuerySchema.extend({
  clientId: idSchema.optional(),
  formInstanceId: idSchema.optional(),
  status: z.enum(workflowFilters).optional(),
});

export const signerChoiceSchema = z.object({ signerId: idSchema });

export const resendSchema = signerChoiceSchema.extend({ email: emailSchema });

export const signatureRequestQuerySchema = pageQuerySchema.extend({
  signed: z.stringbool().default(false),
});

export const signingLanguageSchema = z.object({
  language: contentLanguageSchema.optional(),
});

export const declineSchema = signingLanguageSchema.extend({
  reason: reasonSchema,
});

/** Only the types. `createSignatureSchema` then reports every omission at once. */
export const signingBodySchema = signingLanguageSchema.extend({
  agreed: z.boolean().optional(),
  image: z.string().nullish(),
  typedName: z.string().optional(),
  values: uncheckedValuesSchema.optional(),
});

/** Builds the schema of a drawn or typed signature with its answers to `fields`. */
export const createSignatureSchema = (fields, { isTyped }) =>
  z.object({
    values: createValuesSchema(fields),
    agreed: z.literal(true, 'validation.required'),
    ...(isTyped ? { typedName: nameSchema } : { image: signatureImageSchema }),
  });
