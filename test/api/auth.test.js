import times from 'lodash/times.js';
import { addMinutes } from '../../rules/time.js';
import {
  addMember,
  createEmail,
  readLink,
  readLinkToken,
  takeMail,
} from '../support/accounts.js';
import { createAgency } from '../support/agency.js';
import { createApiClient } from '../support/apiClient.js';
import { describeOnEachStore } from '../support/describeOnEachStore.js';

describeOnEachStore('sign-in', server => {
  const postAnonymously = (path, body) =>
    createApiClient(server.url).post(path, body);
  const signIn = ({ email, password }) =>
    postAnonymously('/auth/login', { email, password });
  const refresh = ({ refreshToken }) =>
    postAnonymously('/auth/refresh', { refreshToken });
  const advanceClock = minutes =>
    server.parts.clock.setTime(addMinutes(server.parts.clock.now(), minutes));

  async function inviteDsp(admin, email = createEmail()) {
    await admin.ok.post('/staff', {
      displayName: 'New Hire',
      email,
      role: 'dsp',
    });
    return readLinkToken(readLink(await takeMail(server, email)));
  }

  const acceptInvitation = token =>
    postAnonymously('/auth/accept-invite', {
      token,
      password: 'a new long password',
    });

  let agency;
  beforeEach(async () => {
    agency = await createAgency(server);
  });

  test('the e-mail address ignores case and outer spaces', async () => {
    const { dsp } = agency;
    const { body } = await signIn({
      ...dsp,
      email: ` ${dsp.email.toUpperCase()} `,
    });
    expect(body.user).toMatchObject({ id: dsp.id, role: 'dsp' });
  });

  test('a wrong password and an unknown address get the same reply', async () => {
    const known = await signIn({ email: agency.dsp.email, password: 'wrong' });
    const unknown = await signIn({ email: createEmail(), password: 'wrong' });
    expect(known.status).toBe(401);
    expect([unknown.status, unknown.body]).toEqual([known.status, known.body]);
  });

  test('only 10 of 14 parallel wrong passwords are checked', async () => {
    const replies = await Promise.all(
      times(14, () => signIn({ ...agency.dsp, password: 'wrong' })),
    );
    expect(replies.filter(reply => reply.status === 429)).toHaveLength(4);
  });

  test('the throttle lifts after 15 minutes', async () => {
    await Promise.all(
      times(10, () => signIn({ ...agency.dsp, password: 'wrong' })),
    );
    expect((await signIn(agency.dsp)).status).toBe(429);
    advanceClock(16);
    expect((await signIn(agency.dsp)).status).toBe(200);
  });

  test('an access token expires, and a refresh replaces it', async () => {
    advanceClock(16);
    expect((await agency.dsp.get('/me')).status).toBe(401);
    await agency.dsp.refreshTokens();
    expect((await agency.dsp.get('/me')).status).toBe(200);
  });

  test('a refresh whose reply was lost can be repeated', async () => {
    await refresh(agency.dsp.session);
    const repeated = await refresh(agency.dsp.session);
    expect((await refresh(repeated.body)).status).toBe(200);
  });

  test('reusing a superseded refresh token revokes the session', async () => {
    const second = await refresh(agency.dsp.session);
    const third = await refresh(second.body);
    expect((await refresh(agency.dsp.session)).status).toBe(401);
    expect((await refresh(third.body)).status).toBe(401);
  });

  test('a refresh token is not an access token', async () => {
    const accessToken = agency.dsp.session.refreshToken;
    const { status } = await createApiClient(server.url, { accessToken }).get(
      '/me',
    );
    expect(status).toBe(401);
  });

  test('signing out invalidates both tokens', async () => {
    await agency.dsp.ok.post('/auth/logout');
    expect((await agency.dsp.get('/me')).status).toBe(401);
    expect((await refresh(agency.dsp.session)).status).toBe(401);
  });

  async function joinSecondOrganization() {
    const { email, password } = agency.dsp;
    const { admin } = await createAgency(server);
    await addMember(server, admin, {
      displayName: 'Maya',
      role: 'case_manager',
      email,
      password,
    });
    return admin.orgId;
  }

  test('every read of the profile lists both organizations', async () => {
    await joinSecondOrganization();
    await agency.dsp.ok.get('/me');
    expect((await agency.dsp.ok.get('/me')).organizations).toHaveLength(2);
  });

  test('an account in two organizations can select the second', async () => {
    const orgId = await joinSecondOrganization();
    const { body: session } = await signIn(agency.dsp);
    const selected = await createApiClient(server.url, session).ok.post(
      '/auth/select-org',
      {
        orgId: session.organizations[1].id,
      },
    );
    expect(selected.user).toMatchObject({ orgId, role: 'case_manager' });
  });

  test("an account can't select an organization that it isn't in", async () => {
    const { orgId } = (await createAgency(server)).admin;
    expect((await agency.dsp.post('/auth/select-org', { orgId })).status).toBe(
      404,
    );
  });

  test('an invitation works once', async () => {
    const token = await inviteDsp(agency.admin);
    expect((await acceptInvitation(token)).status).toBe(200);
    expect((await acceptInvitation(token)).body.code).toBe('link_invalid');
  });

  test('an invitation expires after 7 days', async () => {
    const token = await inviteDsp(agency.admin);
    advanceClock(7 * 24 * 60 + 1);
    expect((await acceptInvitation(token)).body.code).toBe('link_invalid');
  });

  test("an invitation can't replace an existing account's password", async () => {
    const { admin } = await createAgency(server);
    const token = await inviteDsp(admin, agency.dsp.email);
    expect((await acceptInvitation(token)).status).toBe(401);
    expect((await signIn(agency.dsp)).status).toBe(200);
  });
});
