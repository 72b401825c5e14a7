import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useNotifier } from '../../../hooks/useNotifier';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { joinLines } from '../../../utils/joinText';

const getStorageKey = recordType => `startingText:${recordType.name}`;

/**
 * Returns `startRecord({ text?, ...params })`, which opens the editor of a new
 * record. `text` travels through the device's encrypted storage, since route
 * params show in a browser's address.
 */
export function useStartRecord(recordType) {
  const navigation = useNavigation();
  const { localValues } = useWorkspace();
  return async function startRecord({ text, ...params }) {
    if (text) {
      await localValues.set(getStorageKey(recordType), text);
    }
    navigation.navigate(recordType.screens.create, params);
  };
}

/** Appends the `text` given to `startRecord` to whatever `form` already holds. */
export function useStartingText(recordType, { getValues, setValue }) {
  const { localValues } = useWorkspace();
  const { notifyError } = useNotifier();
  useEffect(() => {
    const { textField } = recordType;
    const text = localValues.get(getStorageKey(recordType));
    if (text) {
      setValue(textField, joinLines(getValues(textField), text));
      localValues.remove(getStorageKey(recordType)).catch(notifyError);
    }
  }, [recordType, localValues, getValues, setValue, notifyError]);
}
