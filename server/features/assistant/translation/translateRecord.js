import zipObject from 'lodash/zipObject.js';
import { findUnsupportedDetails } from '../details/findUnsupportedDetails.js';
import { requireModel } from '../model/createModelRoute.js';
import { proseLocations } from '../summary/findPeriodRecords.js';
import { translateTexts } from './translateTexts.js';

/** Returns the translated `fields` of a record that the caller may read. */
export async function translateRecord(context) {
  const { transact, openModel, body } = context;
  const { recordType, recordId, language } = body;
  const { table, textFields } = proseLocations[recordType];
  const { record, client } = await transact(async ({ store, orgStore }) => {
    const found = await store[table].get(recordId);
    return {
      record: found,
      client: await orgStore.clients.get(found.clientId),
    };
  });
  requireModel(context);
  const originals = textFields.map(field => record[field]);
  const translations = await translateTexts(
    openModel(client),
    originals,
    language,
  );
  context.annotateAudit({ recordId, clientId: client.id });
  return {
    language,
    fields: zipObject(textFields, translations),
    unsupportedDetails: findUnsupportedDetails(
      translations.join('\n'),
      originals,
    ),
  };
}

/** Drafts a template's translation. It stores nothing, so no signer can see it yet. */
export async function translateWording(context) {
  const { texts, language } = context.body;
  requireModel(context);
  const translations = await translateTexts(
    context.openModel(),
    texts,
    language,
  );
  return {
    translations,
    unsupportedDetails: findUnsupportedDetails(translations.join('\n'), texts),
  };
}
