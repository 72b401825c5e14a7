import times from 'lodash/times.js';
import { addMinutes } from '../../rules/time.js';
import { hashPassword } from '../../server/features/auth/passwords.js';
import { fixedSettings } from '../../server/settings.js';
import {
  createEmail,
  setUpOrganization,
  readLink,
  readLinkToken,
  takeMail,
} from '../support/accounts.js';
import { createApiClient } from '../support/apiClient.js';
import { describeOnEachStore } from '../support/describeOnEachStore.js';
import { requireSignInCode, takeSignInCode } from '../support/signInCodes.js';

const NEW_PASSWORD = 'a brand new password';

describeOnEachStore('accounts', server => {
  let user;

  const postAnonymously = (path, body) =>
    createApiClient(server.url).post(path, body);
  const signIn = (password = user.password) =>
    postAnonymously('/auth/login', { email: user.email, password });
  const advanceClock = minutes =>
    server.parts.clock.setTime(addMinutes(server.parts.clock.now(), minutes));
  const createAdmin = admin =>
    setUpOrganization(server, { name: 'Maple', timezone: 'UTC', admin });

  async function requestResetToken() {
    await postAnonymously('/auth/forgot-password', { email: user.email });
    return readLinkToken(readLink(await takeMail(server, user.email)));
  }

  const resetPassword = (token, password = NEW_PASSWORD) =>
    postAnonymously('/auth/reset-password', { token, password });

  beforeEach(async () => {
    user = await createAdmin({ displayName: 'Ruth Alvarez' });
  });

  describe('a forgotten password', () => {
    const requestReset = email =>
      postAnonymously('/auth/forgot-password', { email });

    test('is replaced through the mailed link', async () => {
      await resetPassword(await requestResetToken());
      expect((await signIn()).status).toBe(401);
      expect((await signIn(NEW_PASSWORD)).status).toBe(200);
    });

    test('gets the same reply for an unknown address', async () => {
      const { status, body } = await requestReset(user.email);
      expect(await requestReset(createEmail())).toMatchObject({ status, body });
    });

    test("is mailed in the reader's language", async () => {
      await user.ok.patch('/me', { language: 'es' });
      await requestReset(user.email);
      const { subject } = await takeMail(server, user.email);
      expect(subject).toBe('Restablezca su contraseña de Kithline');
    });

    test('causes at most 5 mails in 15 minutes', async () => {
      await Promise.all(times(7, () => requestReset(user.email)));
      const mailCount = await server.runtime.transact(user.orgId, ({ store }) =>
        store.mails.count({ template: 'passwordReset' }),
      );
      expect(mailCount).toBe(5);
    });
  });

  describe('a reset link', () => {
    test('works once', async () => {
      const token = await requestResetToken();
      await resetPassword(token);
      expect((await resetPassword(token)).body.code).toBe('link_invalid');
    });

    test('expires after an hour', async () => {
      const token = await requestResetToken();
      advanceClock(61);
      expect((await resetPassword(token)).body.code).toBe('link_invalid');
    });

    test('is refused if malformed', async () => {
      expect((await resetPassword('abc')).body.code).toBe('link_invalid');
    });

    test("ends the account's sessions in every organization", async () => {
      const secondMembership = await createAdmin(user);
      await resetPassword(await requestResetToken());
      expect((await user.get('/me')).status).toBe(401);
      expect((await secondMembership.get('/me')).status).toBe(401);
    });

    test('lifts the throttle', async () => {
      await Promise.all(times(10, () => signIn('wrong')));
      await resetPassword(await requestResetToken());
      expect((await signIn(NEW_PASSWORD)).status).toBe(200);
    });
  });

  describe('a change of password', () => {
    const changePassword = currentPassword =>
      user.post('/auth/change-password', {
        currentPassword,
        password: NEW_PASSWORD,
      });

    test('sets the new password', async () => {
      await changePassword(user.password);
      expect((await signIn(NEW_PASSWORD)).status).toBe(200);
    });

    test('needs the current password', async () => {
      const { body } = await changePassword('wrong');
      expect(body.fields).toEqual({
        currentPassword: 'The password is wrong.',
      });
    });

    test("ends every session but the caller's", async () => {
      const otherDevice = createApiClient(server.url, (await signIn()).body);
      await changePassword(user.password);
      expect((await otherDevice.get('/me')).status).toBe(401);
      expect((await user.get('/me')).status).toBe(200);
    });

    test("doesn't lift the throttle", async () => {
      await Promise.all(times(9, () => signIn('wrong')));
      await changePassword(user.password);
      await signIn('wrong');
      expect((await signIn(NEW_PASSWORD)).status).toBe(429);
    });

    test('counts wrong passwords toward the throttle', async () => {
      await Promise.all(times(10, () => changePassword('wrong')));
      expect((await signIn()).status).toBe(429);
    });
  });

  describe('a sign-in code', () => {
    const verifyCode = answer => postAnonymously('/auth/verify-code', answer);

    async function startChallenge() {
      await requireSignInCode(server, user.orgId);
      const { challengeToken } = (await signIn()).body;
      return { challengeToken, code: await takeSignInCode(server, user.email) };
    }

    const withWrongCode = answer => ({
      ...answer,
      code: answer.code === '000000' ? '000001' : '000000',
    });

    test('is asked for in place of tokens', async () => {
      await requireSignInCode(server, user.orgId);
      expect((await signIn()).body).toEqual({
        codeRequired: true,
        challengeToken: expect.any(String),
        email: user.email,
      });
    });

    test('opens the session', async () => {
      const { body: session } = await verifyCode(await startChallenge());
      const profile = await createApiClient(server.url, session).ok.get('/me');
      expect(profile.id).toBe(user.id);
    });

    test('is refused if wrong', async () => {
      const { body } = await verifyCode(withWrongCode(await startChallenge()));
      expect(body.code).toBe('wrong_code');
    });

    test('works once', async () => {
      const answer = await startChallenge();
      await verifyCode(answer);
      expect((await verifyCode(answer)).body.code).toBe('code_expired');
    });

    test('expires after 10 minutes', async () => {
      const answer = await startChallenge();
      advanceClock(11);
      expect((await verifyCode(answer)).body.code).toBe('code_expired');
    });

    test('is revoked by a password reset', async () => {
      const answer = await startChallenge();
      await resetPassword(await requestResetToken());
      expect((await verifyCode(answer)).body.code).toBe('code_expired');
    });

    test('shares the throttle with passwords', async () => {
      const answer = await startChallenge();
      await signIn('wrong');
      await Promise.all(times(9, () => verifyCode(withWrongCode(answer))));
      expect((await verifyCode(answer)).status).toBe(429);
    });

    test('is asked for when such an organization is selected', async () => {
      const { orgId } = await createAdmin(user);
      await requireSignInCode(server, orgId);
      const reply = await user.ok.post('/auth/select-org', { orgId });
      expect(reply.accessToken).toBeUndefined();
      const code = await takeSignInCode(server, user.email);
      const { body } = await verifyCode({ ...reply, code });
      expect(body.user.orgId).toBe(orgId);
    });

    test("isn't asked for twice in one sign-in", async () => {
      const { orgId } = await createAdmin(user);
      await requireSignInCode(server, orgId);
      const { body: session } = await verifyCode(await startChallenge());
      const client = createApiClient(server.url, session);
      const reply = await client.ok.post('/auth/select-org', { orgId });
      expect(reply.user.orgId).toBe(orgId);
    });
  });
});

test("the server's own settings hash with Argon2id at OWASP's cost", async () => {
  expect(await hashPassword(NEW_PASSWORD, fixedSettings)).toContain(
    '$argon2id$v=19$m=19456,t=2,p=1$',
  );
});
