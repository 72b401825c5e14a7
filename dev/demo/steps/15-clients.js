import { addDays } from '../../../rules/time.js';
import { clientProfiles } from '../clientProfiles.js';

const careTeams = {
  ana: { primary: ['dsp', 'manager'], support: ['spanishDsp'] },
  marcus: { primary: ['dsp', 'manager'], support: ['eveningDsp'] },
  linh: { primary: ['eveningDsp', 'manager'], support: ['dsp'] },
  jose: { primary: ['spanishDsp', 'manager'], support: [] },
  grace: {
    primary: ['spanishDsp', 'secondManager'],
    support: ['dsp', 'manager'],
  },
  tyler: { primary: ['eveningDsp', 'secondManager'], support: [] },
};

/** Adds `demo.clients`, keyed like `clientProfiles`. */
export default async function seedClients(demo) {
  const { users, today } = demo;
  demo.clients = {};
  for (const [index, [key, profile]] of Object.entries(
    clientProfiles,
  ).entries()) {
    const client = await users.admin.ok.post('/clients', {
      ...profile,
      displayName: `${profile.firstName} ${profile.lastName}`,
      medicaidId: `10482917360${index}`,
      programCodes: [index % 2 === 0 ? 'IO Waiver' : 'Level One'],
    });
    demo.clients[key] = client;
    for (const [role, userKeys] of Object.entries(careTeams[key])) {
      for (const userKey of userKeys) {
        await users.admin.ok.post('/caseloads', {
          staffId: users[userKey].id,
          clientId: client.id,
          role,
          startDate: addDays(today, -365),
        });
      }
    }
  }
}
