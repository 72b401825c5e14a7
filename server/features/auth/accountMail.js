/**
 * Composes the mail `template` for the member `staffId`. It goes to the
 * account's address, which no organization can edit.
 */
export async function composeAccountMail(context, template, staffId, values) {
  const { store, runtime, organization } = context;
  const member = await store.staff.get(staffId);
  const account = await store.accounts.get(member.accountId);
  const translate = runtime.getTranslator(member.language);
  const allValues = {
    name: member.displayName,
    organization: organization.name,
    ...values,
  };
  return {
    to: { name: member.displayName, address: account.email },
    subject: translate(`mail.${template}.subject`, allValues),
    text: translate(`mail.${template}.text`, allValues),
  };
}
