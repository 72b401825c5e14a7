import { describeAnswer, isSignerField } from '../../../rules/forms.js';
import { toLocalDate } from '../../../rules/time.js';
import { getLocale } from '../../translations.js';

export const formTextFields = ['name', 'language', 'fields', 'values'];

const isAnswered = ({ key, type }, values) =>
  type !== 'signature' && ![undefined, null, ''].includes(values[key]);

/**
 * Returns the staff's answers as lines of "label: answer". A signer's field holds
 * only a suggestion here; their own answer is in the signed PDF.
 */
export function writeFormText(context, { language, fields, values }) {
  const locale = getLocale(context, language);
  return fields
    .filter(field => !isSignerField(field) && isAnswered(field, values))
    .map(
      field =>
        `• ${field.label}: ${describeAnswer(locale, field, values[field.key])}`,
    )
    .join('\n');
}

/**
 * Returns the completed forms that the caller may read, with `type`, `title`,
 * `date` and `signatureStatus`.
 */
export async function findCompletedForms(
  { store, organization, emitEvent },
  { where, fields, limit },
) {
  const forms = await store.forms.findAll({
    where: { ...where, status: 'completed' },
    fields: ['name', 'submittedAt', ...fields],
    sort: 'createdAt',
    direction: 'desc',
    limit,
  });
  await emitEvent('form.listing', { forms });
  return forms.map(form => ({
    ...form,
    type: 'form',
    title: form.name,
    date: toLocalDate(form.submittedAt, organization.timezone),
  }));
}
