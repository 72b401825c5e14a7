import * as z from 'zod';
import { limits } from '../limits.js';
import { emailSchema, idSchema } from './common.js';

export const passwordSchema = z.string().min(1).max(limits.maxPasswordLength);
export const newPasswordSchema = passwordSchema.min(limits.minPasswordLength);
export const tokenSchema = z.string().min(1).max(2000);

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
