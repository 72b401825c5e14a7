import { takeMail } from './accounts.js';

export const requireSignInCode = (server, orgId) =>
  server.runtime.transact(orgId, ({ store }) =>
    store.organizations.update(orgId, { signInCodeRequired: true }),
  );

export async function takeSignInCode(server, address) {
  const mail = await takeMail(server, address);
  return mail.text.match(/^\d{6}$/m)[0];
}
