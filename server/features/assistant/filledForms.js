import { describeAnswer } from '../../../rules/forms.js';
import { toLocalDate } from '../../../rules/time.js';
import { getLocale } from './getLocale.js';

export const formTextFields = ['name', 'language', 'fields', 'values'];

const isAnswered = ({ key, type }, values) =>
  type !== 'signature' && ![undefined, null, ''].includes(values[key]);

/** Returns a form's answers as lines of "label: answer". */
export function writeFormText(context, { language, fields, values }) {
  const locale = getLocale(context, language);
  return fields
    .filter(field => isAnswered(field, values))
    .map(
      field =>
        `• ${field.label}: ${describeAnswer(locale, field, values[field.key])}`,
    )
    .join('\n');
}

/** Returns the completed forms that the caller may read, with `type`, `title` and `date`. */
export async function findCompletedForms(
  { store, organization },
  { where, fields, limit },
) {
  const forms = await store.forms.findAll({
    where: { ...where, status: 'completed' },
    fields: ['name', 'submittedAt', ...fields],
    sort: 'createdAt',
    direction: 'desc',
    limit,
  });
  return forms.map(form => ({
    ...form,
    type: 'form',
    title: form.name,
    date: toLocalDate(form.submittedAt, organization.timezone),
  }));
}
