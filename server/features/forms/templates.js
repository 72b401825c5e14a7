import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import { listWordingLanguages, localizeWording } from '../../../rules/forms.js';
import { limits } from '../../../rules/limits.js';
import { createCompleteTranslationSchema } from '../../../rules/schemas/forms.js';
import { toSearchText } from '../../../rules/searchText.js';
import { ConflictError } from '../../http/errors.js';
import { extractChanges } from '../../http/patch.js';
import { parseInput } from '../../http/requestInput.js';
import { mergeEntries } from './mergeEntries.js';

// Keeps the index entry under PostgreSQL's limit of 2,704 bytes.
const MAX_SORT_TEXT_LENGTH = 3 * limits.nameLength;

const originalWordingFields = ['name', 'language', 'fields'];

/** Returns the wording columns, without the translated labels of removed fields. */
export function toWordingRow(wording) {
  const keys = wording.fields.map(field => field.key);
  const translations = mapValues(pickBy(wording.translations), translation => ({
    ...translation,
    labels: pick(translation.labels, keys),
  }));
  const names = [wording, ...Object.values(translations)].map(
    ({ name }) => name,
  );
  return {
    ...pick(wording, originalWordingFields),
    translations,
    searchText: toSearchText(...names),
  };
}

/** Adds to the wording columns the name to sort by in each interface language. */
export function toTemplateRow(wording) {
  const row = toWordingRow(wording);
  const getSortText = language =>
    toSearchText(localizeWording(row, language).name).slice(
      0,
      MAX_SORT_TEXT_LENGTH,
    );
  return {
    ...row,
    englishSortText: getSortText('en'),
    spanishSortText: getSortText('es'),
  };
}

function checkAcceptedTranslations({ translate }, fields, translations = {}) {
  const schema = createCompleteTranslationSchema(fields);
  Object.values(translations)
    .filter(translation => translation?.accepted)
    .forEach(translation => parseInput(schema, translation, translate));
}

export function createTemplate(context) {
  const { store, organization, body } = context;
  checkAcceptedTranslations(context, body.fields, body.translations);
  return store.formTemplates.insert({
    ...body,
    ...toTemplateRow({ language: organization.defaultLanguage, ...body }),
  });
}

function hasNewWording(template, edited) {
  const labelsByKey = new Map(
    template.fields.map(({ key, label }) => [key, label]),
  );
  return (
    edited.name !== template.name ||
    edited.fields.some(({ key, label }) => labelsByKey.get(key) !== label)
  );
}

/** New wording withdraws the acceptance of each translation that isn't sent with it. */
export function updateTemplate(context) {
  const { store, record: template, body } = context;
  const changes = extractChanges(template, omit(body, 'translations'));
  const edited = { ...template, ...changes };
  checkAcceptedTranslations(context, edited.fields, body.translations);

  const isReworded = hasNewWording(template, edited);
  const translations = mapValues(
    pickBy(mergeEntries(template, body, 'translations')),
    (translation, language) =>
      isReworded && !body.translations?.[language]
        ? { ...translation, accepted: false }
        : translation,
  );
  return store.formTemplates.update(template.id, {
    ...changes,
    ...toTemplateRow({ ...edited, translations }),
  });
}

export async function deleteTemplate({ store, orgStore, record: { id } }) {
  if (await orgStore.forms.find({ templateId: id }, { fields: [] })) {
    throw new ConflictError('template_in_use');
  }
  await store.formTemplates.remove(id);
  return { id };
}

export const presentTemplate = (context, template) => ({
  ...template,
  languages: listWordingLanguages(template),
});

/**
 * Returns the wording in which `form` would be sent now. While its template still
 * has the same original, it gains the languages accepted after it was filled.
 */
export async function readSendableWording({ orgStore }, form) {
  const template = await orgStore.formTemplates.get(form.templateId);
  const original = pick(form, originalWordingFields);
  const isCurrent = isEqual(original, pick(template, originalWordingFields));
  return {
    ...original,
    translations: {
      ...(isCurrent && template.translations),
      ...pickBy(form.translations, 'accepted'),
    },
  };
}
