import { useFocusEffect } from '@react-navigation/native';
import cloneDeep from 'lodash/cloneDeep';
import debounce from 'lodash/debounce';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useNotifier } from './useNotifier';
import { useValidatedForm } from './useValidatedForm';
import { useWorkspace } from './useWorkspace';

const SAVE_DELAY_MS = 300;
const MAX_SAVE_DELAY_MS = 2000;

const getStorageKey = draftKey => `draft:${draftKey}`;

/** Returns the unsaved field values that are kept under `draftKey`, if any. */
export const getKeptChanges = (localValues, draftKey) =>
  localValues.get(getStorageKey(draftKey))?.changes;

/** Returns the touched fields as `changes`, and their old values as `base`. */
function diffValues(values, baseline) {
  const changes = pickBy(
    values,
    (value, name) => !isEqual(value, baseline[name]),
  );
  return { changes, base: pick(baseline, Object.keys(changes)) };
}

/**
 * A `useValidatedForm` whose unsaved input is kept on the device under
 * `draftKey`, so that it survives leaving the screen and a restart. Mount it
 * once `defaultValues` are loaded, and keep them equal from render to render.
 * `transientFields` aren't kept, so that an abandoned change of access can't be
 * saved with a later edit.
 *
 * `onValid(values, { changes, base })` also gets what a PATCH sends. When it
 * resolves, the kept input is dropped.
 */
export function useDraftForm({
  draftKey,
  schema,
  defaultValues,
  transientFields = [],
}) {
  const { localValues } = useWorkspace();
  const { notifyError } = useNotifier();
  const [storageKey] = useState(getStorageKey(draftKey));
  const [keptEdit] = useState(() => localValues.get(storageKey));
  const lastKeptEditRef = useRef(keptEdit);
  const baselineRef = useRef({ ...defaultValues, ...keptEdit?.base });
  const form = useValidatedForm({
    schema,
    defaultValues: { ...defaultValues, ...keptEdit?.changes },
  });
  const { getValues, reset, setValue, subscribe } = form;

  // A newer copy of the record updates the fields that the user hasn't touched.
  const applySavedValues = useCallback(
    values => {
      for (const [name, value] of Object.entries(values)) {
        if (isEqual(getValues(name), baselineRef.current[name])) {
          baselineRef.current = { ...baselineRef.current, [name]: value };
          setValue(name, value);
        }
      }
    },
    [getValues, setValue],
  );
  const lastDefaultsRef = useRef(defaultValues);
  useEffect(() => {
    const { changes } = diffValues(defaultValues, lastDefaultsRef.current);
    lastDefaultsRef.current = defaultValues;
    applySavedValues(changes);
  }, [defaultValues, applySavedValues]);

  const [keepInput] = useState(() =>
    debounce(
      () => {
        const values = omit(getValues(), transientFields);
        const edit = cloneDeep(diffValues(values, baselineRef.current));
        const write = isEmpty(edit.changes)
          ? localValues.remove(storageKey)
          : localValues.set(storageKey, edit);
        write.catch(notifyError);
        lastKeptEditRef.current = localValues.get(storageKey);
      },
      SAVE_DELAY_MS,
      { maxWait: MAX_SAVE_DELAY_MS },
    ),
  );

  // Two screens in the stack may edit one draft. Only the focused one keeps its
  // input, and it starts from what the other one has kept.
  useFocusEffect(
    useCallback(() => {
      const edit = localValues.get(storageKey);
      if (edit !== lastKeptEditRef.current) {
        lastKeptEditRef.current = edit;
        baselineRef.current = { ...lastDefaultsRef.current, ...edit?.base };
        reset({ ...lastDefaultsRef.current, ...edit?.changes });
      }
      const unsubscribe = subscribe({
        formState: { values: true },
        callback: keepInput,
      });
      return () => {
        unsubscribe();
        keepInput.flush();
      };
    }, [localValues, storageKey, reset, subscribe, keepInput]),
  );

  function resetBaseline(values) {
    baselineRef.current = values;
    keepInput();
    keepInput.flush();
  }

  return {
    ...form,
    applySavedValues,

    createSubmitHandler: (onValid, handlerSchema) =>
      form.createSubmitHandler(async data => {
        const values = cloneDeep(getValues());
        const { changes, base } = diffValues(values, baselineRef.current);
        await onValid(data, {
          changes: pick(data, Object.keys(changes)),
          base,
        });
        resetBaseline(values);
      }, handlerSchema),

    /** Drops the kept input, when the user cancels or deletes on purpose. */
    discardDraft: () => resetBaseline(cloneDeep(getValues())),
  };
}
