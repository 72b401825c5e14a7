// A feature declares `mailTemplates: { [name]: async (context, data) => mail }`,
// where `mail` is `{ to: { name, address }, subject, text, html? }`, or null if
// it is no longer needed. A template runs when the mail is sent, so links and
// codes are made then and never stored.

const JOB_NAME = 'send-mail';

/** Returns the mails' ids. Each of `dataList` goes to the template, and holds only ids. */
export async function queueMails(
  context,
  template,
  dataList,
  { excludedStaffIds } = {},
) {
  const mailIds = await context.orgStore.mails.insertMany(
    dataList.map(data => ({ template, data, excludedStaffIds })),
  );
  await Promise.all(
    mailIds.map(mailId => context.enqueueJob(JOB_NAME, { mailId })),
  );
  return mailIds;
}

export const queueMail = (context, template, data) =>
  queueMails(context, template, [data]);

async function composeMail(context, mailId) {
  const { store, runtime, now } = context;
  const mail = await store.mails.getForUpdate(mailId);
  if (['sent', 'cancelled'].includes(mail.status)) {
    return null;
  }
  const message = await runtime.mailTemplates[mail.template](
    context,
    mail.data,
  );
  await store.mails.update(
    mailId,
    message
      ? {
          recipient: message.to.address,
          attemptCount: mail.attemptCount + 1,
          lastAttemptAt: now,
        }
      : { status: 'cancelled' },
  );
  return message;
}

async function sendMail({ parts, data: { mailId }, transact }) {
  const message = await transact(context => composeMail(context, mailId));
  if (!message) {
    return;
  }
  const saveOutcome = changes =>
    transact(({ store }) => store.mails.update(mailId, changes));
  try {
    await parts.mailer.send(message);
  } catch (error) {
    await saveOutcome({ status: 'failed', lastError: error.message });
    throw error;
  }
  await saveOutcome({ status: 'sent', lastError: null });
}

export const sendMailJob = { name: JOB_NAME, concurrency: 2, run: sendMail };
