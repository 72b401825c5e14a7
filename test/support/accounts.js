import { randomUUID } from 'node:crypto';
import { createOrganization } from '../../server/features/organization/createOrganization.js';
import { createApiClient } from './apiClient.js';
import { waitUntil } from './waitUntil.js';

export const createEmail = () => `${randomUUID()}@agency.example`;

const withCredentials = member => ({
  email: createEmail(),
  password: randomUUID(),
  ...member,
});

export const readLink = mail => mail.text.match(/https?:\/\/\S+/)[0];

export const readLinkToken = url => url.split('/').at(-1);

/** Waits for the next mail to `address`, and removes it from the mailer. */
export async function takeMail({ parts: { mailer } }, address) {
  const mail = await waitUntil(() =>
    mailer.messages.find(({ to }) => to.address === address),
  );
  mailer.messages.splice(mailer.messages.indexOf(mail), 1);
  return mail;
}

async function acceptInvitation(server, url, password) {
  const session = await createApiClient(server.url).ok.post(
    '/auth/accept-invite',
    {
      token: readLinkToken(url),
      password,
    },
  );
  return { ...createApiClient(server.url, session), password };
}

/** Creates an organization, and returns its admin's signed-in API client. */
export async function setUpOrganization(server, { name, timezone, admin }) {
  const { displayName, email, password } = withCredentials(admin);
  const { invitationUrl } = await createOrganization(server.runtime, {
    name,
    timezone,
    adminName: displayName,
    adminEmail: email,
  });
  return acceptInvitation(server, invitationUrl, password);
}

/** Invites `member`, accepts the invitation, and returns their API client. */
export async function addMember(server, admin, member) {
  const { password, ...values } = withCredentials(member);
  const { email } = await admin.ok.post('/staff', values);
  const mail = await takeMail(server, email);
  return acceptInvitation(server, readLink(mail), password);
}
