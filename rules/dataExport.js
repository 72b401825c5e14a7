import { adminPanelPermissions } from './permissions.js';

/** The export holds every kind of record, so it needs every permission that reads one. */
export const canExportAllData = ({ role, permissions }) =>
  role === 'admin' &&
  adminPanelPermissions.every(name => permissions.includes(name));
