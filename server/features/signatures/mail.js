// A mail names the signer and the organization, never the client or the form.
import escapeHtml from 'lodash/escape.js';
import { isPendingSigner } from '../../../rules/workflows.js';
import { composeStaffMail } from '../mail/composeStaffMail.js';
import { queueMails } from '../mail/sendMail.js';
import { createSignerToken, MAILED_LINK_DAYS } from './links.js';
import { lockSigning } from './signers.js';

const BODY_STYLE = 'max-width:520px;font:16px/1.5 sans-serif;color:#1E293B';
const BUTTON_STYLE =
  'display:inline-block;padding:14px 24px;border-radius:16px;background:#4F46E5;color:#FFFFFF;font-weight:bold;text-decoration:none';

const renderHtml = ({ language, greeting, message, action, url, footer }) =>
  `<div lang="${language}" style="${BODY_STYLE}">
<p>${escapeHtml(greeting)}</p>
<p>${escapeHtml(message)}</p>
<p><a href="${escapeHtml(url)}" style="${BUTTON_STYLE}">${escapeHtml(action)}</a></p>
<p>${escapeHtml(footer)}</p>
</div>`;

const createComposer = (template, linkKind) =>
  async function composeMail(context, { signerId }) {
    const { signer } = await lockSigning(context, signerId);
    const isObsolete = linkKind === 'link' && !isPendingSigner(signer);
    if (isObsolete || signer.voidedAt || signer.userActive === false) {
      return null;
    }
    const translate = context.runtime.getTranslator(signer.language);
    const getText = key =>
      translate(`mail.${key}`, {
        name: signer.name,
        organization: context.organization.name,
        days: MAILED_LINK_DAYS,
      });
    const token = await createSignerToken(context, signerId, linkKind);
    const content = {
      language: signer.language,
      greeting: getText('signerGreeting'),
      message: getText(`${template}.message`),
      action: getText(`${template}.action`),
      url: `${context.parts.settings.publicUrl}/app/sign/${token}`,
      footer: getText('signerFooter'),
    };
    return {
      to: { name: signer.name, address: signer.email },
      subject: getText(`${template}.subject`),
      text: [
        content.greeting,
        content.message,
        content.url,
        content.footer,
      ].join('\n\n'),
      html: renderHtml(content),
    };
  };

export const mailTemplates = {
  signatureRequest: createComposer('signatureRequest', 'link'),
  signatureReminder: createComposer('signatureReminder', 'link'),
  signedCopy: createComposer('signedCopy', 'copy'),
  signatureDeclined: (context, { staffId, workflowId }) =>
    composeStaffMail(context, {
      staffId,
      messageKey: 'senderMail.declined',
      path: `workflows/${workflowId}`,
    }),
};

/** Queues `template` for each of `signers` who has an address. */
export async function mailSigners(context, template, signers) {
  const signerIds = signers.filter(({ email }) => email).map(({ id }) => id);
  const mailIds = await queueMails(
    context,
    template,
    signerIds.map(signerId => ({ signerId })),
  );
  await context.orgStore.signers.updateMany(
    signerIds.map((id, index) => ({ id, mailId: mailIds[index] })),
    ['mailId'],
  );
}
