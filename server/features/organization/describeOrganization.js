import omit from 'lodash/omit.js';

/** Returns what every member may read. `GET /roles` guards the rest. */
export const describeOrganization = organization =>
  omit(organization, 'rolePermissions');
