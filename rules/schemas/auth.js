import * as z from 'zod';
import { limits } from '../limits.js';
import { createDigitsSchema, emailSchema, idSchema } from './common.js';

const passwordSchema = z.string().min(1).max(limits.maxPasswordLength);
const newPasswordSchema = passwordSchema.min(limits.minPasswordLength);
const tokenSchema = z.string().min(1).max(2000);

export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
});

export const organizationChoiceSchema = z.object({ orgId: idSchema });

export const refreshSchema = z.object({ refreshToken: tokenSchema });

export const passwordLinkSchema = z.object({
  token: tokenSchema,
  password: newPasswordSchema,
});

export const resetRequestSchema = z.object({ email: emailSchema });

export const passwordCheckSchema = z.object({ password: passwordSchema });

export const passwordChangeSchema = z.object({
  currentPassword: passwordSchema,
  password: newPasswordSchema,
});

export const SIGN_IN_CODE_LENGTH = 6;

export const signInCodeSchema = z.object({
  challengeToken: tokenSchema,
  code: createDigitsSchema(SIGN_IN_CODE_LENGTH),
});
