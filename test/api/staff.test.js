import {
  createEmail,
  setUpOrganization,
  readLink,
  readLinkToken,
  takeMail,
} from '../support/accounts.js';
import { createAgency } from '../support/agency.js';
import { describeOnEachStore } from '../support/describeOnEachStore.js';

describeOnEachStore('staff and roles', server => {
  let admin, manager, dsp;

  beforeEach(async () => {
    ({ admin, manager, dsp } = await createAgency(server));
  });

  const buildMember = values => ({
    displayName: 'Noor Haddad',
    email: createEmail(),
    role: 'dsp',
    ...values,
  });
  const takeToken = async email =>
    readLinkToken(readLink(await takeMail(server, email)));
  const getLinkStatus = async token =>
    (await admin.get(`/auth/invitations/${token}`)).status;
  const grantToManager = (...permissions) =>
    admin.ok.patch(`/staff/${manager.id}`, {
      permissions: [...manager.permissions, ...permissions],
    });

  async function invite() {
    const member = await admin.ok.post('/staff', buildMember());
    return { ...member, token: await takeToken(member.email) };
  }

  test("a DSP can't list signers", async () => {
    await admin.ok.post('/staff', buildMember({ role: 'signer' }));
    expect((await dsp.ok.get('/staff', { role: 'signer' })).items).toEqual([]);
  });

  describe('invitations', () => {
    test('resending replaces the earlier link', async () => {
      const { id, email, token } = await invite();
      await admin.ok.post(`/staff/${id}/invite`);
      const newToken = await takeToken(email);
      expect([
        await getLinkStatus(token),
        await getLinkStatus(newToken),
      ]).toEqual([400, 200]);
    });

    test('correcting the address moves the invitation to it', async () => {
      const { id, token } = await invite();
      const { email } = await admin.ok.patch(`/staff/${id}`, {
        email: createEmail(),
      });
      const newToken = await takeToken(email);
      expect([
        await getLinkStatus(token),
        await getLinkStatus(newToken),
      ]).toEqual([400, 200]);
    });

    test('someone who has joined gets no new invitation', async () => {
      expect((await admin.post(`/staff/${dsp.id}/invite`)).body.code).toBe(
        'already_joined',
      );
    });

    test('the list filters by status', async () => {
      const { id } = await invite();
      const { items } = await admin.ok.get('/staff', { status: 'invited' });
      expect(items).toMatchObject([{ id, status: 'invited' }]);
    });
  });

  describe('accounts', () => {
    test("an admin can't change the address of an account", async () => {
      const { body } = await admin.patch(`/staff/${dsp.id}`, {
        email: createEmail(),
      });
      expect(body.code).toBe('email_fixed');
    });

    test("an admin can't set a password", async () => {
      const password = 'chosen-by-the-admin';
      await admin.patch(`/staff/${dsp.id}`, { password });
      expect(
        (await admin.post('/auth/login', { email: dsp.email, password }))
          .status,
      ).toBe(401);
    });

    test('signing out everywhere revokes both tokens', async () => {
      await admin.ok.post(`/staff/${dsp.id}/sign-out`);
      const replies = [
        await dsp.get('/me'),
        await dsp.post('/auth/refresh', dsp.session),
      ];
      expect(replies.map(reply => reply.status)).toEqual([401, 401]);
    });

    test("a session in another organization can't come back after signing out everywhere", async () => {
      const elsewhere = await setUpOrganization(server, {
        name: 'Lakeside',
        timezone: 'UTC',
        admin: dsp,
      });
      await admin.ok.post(`/staff/${dsp.id}/sign-out`);
      expect(
        (await elsewhere.post('/auth/select-org', { orgId: dsp.orgId })).status,
      ).toBe(401);
    });
  });

  describe('roles', () => {
    const addToRole = (user, role, basePermissions, permission) =>
      user.patch(`/roles/${role}`, {
        permissions: [...basePermissions, permission],
      });

    test("a role's new default applies to the next request", async () => {
      await addToRole(admin, 'dsp', dsp.permissions, 'timesheet-create');
      expect((await dsp.ok.get('/me')).permissions).toContain(
        'timesheet-create',
      );
    });

    test("one person's exception outlasts a change to the role", async () => {
      await admin.ok.patch(`/staff/${dsp.id}`, {
        permissions: ['work-record'],
      });
      await addToRole(admin, 'dsp', dsp.permissions, 'timesheet-create');
      expect((await dsp.ok.get('/me')).permissions).toEqual([
        'work-record',
        'timesheet-create',
      ]);
    });

    test('exceptions are listed', async () => {
      await admin.ok.patch(`/staff/${dsp.id}`, {
        permissions: ['work-record', 'audit-read'],
      });
      expect((await admin.ok.get('/roles/exceptions')).items).toMatchObject([
        { id: dsp.id, granted: ['audit-read'], revoked: ['assistant-use'] },
      ]);
    });

    test("admins can't lock themselves out", async () => {
      const { permissions } = await admin.ok.patch('/roles/admin', {
        permissions: [],
      });
      expect(permissions).toEqual(['staff-manage', 'role-manage']);
    });

    test('two edits of one role conflict', async () => {
      const base = { permissions: dsp.permissions };
      await admin.ok.patch('/roles/dsp', { permissions: [], base });
      const { status } = await admin.patch('/roles/dsp', {
        permissions: ['audit-read'],
        base,
      });
      expect(status).toBe(409);
    });

    test('an unknown role answers 404', async () => {
      expect(
        (await admin.patch('/roles/constructor', { permissions: [] })).status,
      ).toBe(404);
    });

    test('the audit trail names a granted permission and its holder', async () => {
      await grantToManager('audit-read');
      const { items } = await admin.ok.get('/audit', {
        action: 'staff.update',
      });
      expect(items).toMatchObject([
        { subjectName: 'Daniel Okafor', details: { granted: ['audit-read'] } },
      ]);
    });
  });

  describe("someone who manages staff and roles but isn't an admin", () => {
    beforeEach(() => grantToManager('staff-manage', 'role-manage'));

    test('gives a colleague a permission that they hold', async () => {
      const member = await manager.ok.patch(`/staff/${dsp.id}`, {
        permissions: ['goal-manage'],
      });
      expect(member.permissions).toEqual(['goal-manage']);
    });

    test('invites a colleague', async () => {
      expect(
        (await manager.post('/staff', buildMember({ role: 'case_manager' })))
          .status,
      ).toBe(201);
    });

    test.each(
      Object.entries({
        'become an admin': () =>
          manager.patch(`/staff/${manager.id}`, { role: 'admin' }),
        'change their own permissions': () =>
          manager.patch(`/staff/${manager.id}`, {
            permissions: ['work-record'],
          }),
        'change their own role’s permissions': () =>
          manager.patch('/roles/case_manager', { permissions: [] }),
        'make a colleague an admin': () =>
          manager.patch(`/staff/${dsp.id}`, { role: 'admin', permissions: [] }),
        'give a colleague a permission that they lack': () =>
          manager.patch(`/staff/${dsp.id}`, {
            permissions: ['billing-manage'],
          }),
        'give a role a permission that they lack': () =>
          manager.patch('/roles/dsp', { permissions: ['billing-manage'] }),
        'make themselves the approver of a colleague': () =>
          manager.patch(`/staff/${dsp.id}`, { approverId: manager.id }),
        'make themselves the approver of a new member': () =>
          manager.post('/staff', buildMember({ approverId: manager.id })),
        'choose their own approver': () =>
          manager.patch(`/staff/${manager.id}`, { approverId: dsp.id }),
        'invite an admin': () =>
          manager.post('/staff', buildMember({ role: 'admin' })),
        'deactivate an admin': () =>
          manager.patch(`/staff/${admin.id}`, { active: false }),
        'sign an admin out': () => manager.post(`/staff/${admin.id}/sign-out`),
        'redirect an invitation': async () =>
          manager.patch(`/staff/${(await invite()).id}`, {
            email: createEmail(),
          }),
      }),
    )("can't %s", async (name, sendRequest) => {
      expect((await sendRequest()).status).toBe(403);
    });
  });

  test("managing roles doesn't allow deactivating", async () => {
    await grantToManager('role-manage');
    expect(
      (await manager.patch(`/staff/${dsp.id}`, { active: false })).status,
    ).toBe(403);
  });
});
