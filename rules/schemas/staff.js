import * as z from 'zod';
import { allPermissions, roles, staffRoles } from '../permissions.js';
import {
  createPatchSchema,
  dateSchema,
  emailSchema,
  idSchema,
  interfaceLanguageSchema,
  nameSchema,
  pageQuerySchema,
  shortTextSchema,
} from './common.js';

const roleSchema = z.enum(roles);
const permissionListSchema = z.array(z.enum(allPermissions)).max(100);

export const staffStatuses = ['joined', 'invited', 'uninvited', 'deactivated'];

const staffShape = {
  displayName: nameSchema,
  email: emailSchema,
  role: roleSchema,
  language: interfaceLanguageSchema.optional(),
  firstName: shortTextSchema.optional(),
  lastName: shortTextSchema.optional(),
  dob: dateSchema.nullish(),
  stateWorkerId: shortTextSchema.optional(),
  payrollId: shortTextSchema.optional(),
  approverId: idSchema.nullish(),
};

export const newStaffSchema = z.object({
  id: idSchema.optional(),
  ...staffShape,
});

export const staffPatchSchema = createPatchSchema({
  ...staffShape,
  permissions: permissionListSchema,
  active: z.boolean(),
});

export const rolePatchSchema = createPatchSchema({
  permissions: permissionListSchema,
});

export const roleGridSchema = z.record(
  z.enum(staffRoles),
  permissionListSchema,
);

export const ownProfilePatchSchema = z.object({
  language: interfaceLanguageSchema,
});

export const staffQuerySchema = pageQuerySchema.extend({
  role: roleSchema.optional(),
  active: z.stringbool().optional(),
  status: z.enum(staffStatuses).optional(),
  signers: z.stringbool().default(true),
});
