import { toLocalDate } from '../../rules/time.js';
import { addMember, setUpOrganization } from './accounts.js';

export const TIME_ZONE = 'America/New_York';
const METERS_PER_DEGREE = 111320;

export const HOME_ADDRESS = {
  line1: '22 Oak Avenue',
  city: 'Columbus',
  state: 'OH',
  zip: '43215',
  lat: 39.96712,
  lng: -83.00456,
};

export const getPointFromHome = meters => ({
  lat: HOME_ADDRESS.lat + meters / METERS_PER_DEGREE,
  lng: HOME_ADDRESS.lng,
});

/** Adds a client at `HOME_ADDRESS`, on the caseload of each of `careTeam`. */
export async function addClient(admin, careTeam, values) {
  const client = await admin.ok.post('/clients', {
    displayName: 'Marcus Bell',
    addresses: [HOME_ADDRESS],
    ...values,
  });
  for (const member of careTeam) {
    await admin.ok.post('/caseloads', {
      staffId: member.id,
      clientId: client.id,
      startDate: '2020-01-01',
    });
  }
  return client;
}

/** Creates an organization whose `dsp` and `manager` share one `client`. */
export async function createAgency(server) {
  const admin = await setUpOrganization(server, {
    name: 'Maple Supports',
    timezone: TIME_ZONE,
    admin: { displayName: 'Ruth Alvarez' },
  });
  const [manager, dsp] = await Promise.all([
    addMember(server, admin, {
      displayName: 'Daniel Okafor',
      role: 'case_manager',
    }),
    addMember(server, admin, {
      displayName: 'Maya Thompson',
      firstName: 'Maya',
      lastName: 'Thompson',
      dob: '1992-05-14',
      stateWorkerId: '700410218',
      role: 'dsp',
    }),
  ]);
  const client = await addClient(admin, [manager, dsp], {
    displayName: 'Ana Rivera',
    firstName: 'Ana',
    lastName: 'Rivera',
    sex: 'female',
    dob: '1990-04-12',
    medicaidId: '100000000001',
    diagnosisCodes: ['F84.0'],
    alerts: ['Seizures: call 911 after 5 minutes'],
  });
  const today = toLocalDate(server.parts.clock.now(), TIME_ZONE);
  return { server, admin, manager, dsp, client, today };
}

export async function endCaseload({ admin, client }, member, endDate) {
  const query = { staffId: member.id, clientId: client.id };
  const { items } = await admin.ok.get('/caseloads', query);
  await admin.ok.patch(`/caseloads/${items[0].id}`, { endDate });
}
