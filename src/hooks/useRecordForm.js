import pick from 'lodash/pick';
import { useDraftForm } from './useDraftForm';
import { useSaveRecord } from './useSaveRecord';

/**
 * Returns a draft `form` for the fields of `record` that `emptyValues` names, and
 * its `save` handler. `saveOptions` are those of `useSaveRecord`.
 */
export function useRecordForm({
  record,
  schema,
  emptyValues,
  transientFields,
  ...saveOptions
}) {
  const { path, url } = saveOptions;
  const form = useDraftForm({
    draftKey: [path ?? url, record?.clientId, record?.id].join(':'),
    schema,
    transientFields,
    defaultValues: {
      ...emptyValues,
      ...pick(record, Object.keys(emptyValues)),
    },
  });
  const save = useSaveRecord(form, { ...saveOptions, id: record?.id });
  return { form, save };
}
