import omit from 'lodash/omit.js';
import {
  addMember,
  setUpOrganization,
} from '../../../test/support/accounts.js';
import { demoLogins } from '../logins.js';

/** Adds `demo.users`: a signed-in API client for each of `demoLogins`. */
export default async function seedStaff(demo) {
  const { server, timeZone } = demo;
  const admin = await setUpOrganization(server, {
    name: 'Maple Street Supports',
    timezone: timeZone,
    admin: demoLogins.admin,
  });
  await admin.ok.patch('/organization', { aggregatorStateCode: 'OH' });
  demo.users = { admin };
  const otherLogins = Object.entries(omit(demoLogins, 'admin'));
  await Promise.all(
    otherLogins.map(async ([key, login], index) => {
      demo.users[key] = await addMember(server, admin, {
        ...login,
        dob: `19${84 + index * 2}-0${index + 2}-1${index}`,
        stateWorkerId: `70041${index}218`,
        payrollId: `10${index + 1}`,
      });
    }),
  );

  // This case manager also works for a second organization.
  await setUpOrganization(server, {
    name: 'Lakeside Family Respite',
    timezone: 'America/Chicago',
    admin: demoLogins.secondManager,
  });
}
