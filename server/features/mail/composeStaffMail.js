/**
 * Returns a mail that links a member to the app's `path`, or null once they are
 * deactivated. Its messages are `<messageKey>.subject` and `<messageKey>.text`.
 */
export async function composeStaffMail(context, { staffId, messageKey, path }) {
  const { store, runtime, parts, organization } = context;
  const member = await store.staff.get(staffId);
  if (!member.active) {
    return null;
  }
  const translate = runtime.getTranslator(member.language);
  return {
    to: { name: member.displayName, address: member.email },
    subject: translate(`${messageKey}.subject`),
    text: translate(`${messageKey}.text`, {
      name: member.displayName,
      organization: organization.name,
      url: `${parts.settings.publicUrl}/app/${path}`,
    }),
  };
}
