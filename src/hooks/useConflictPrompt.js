import { useTranslation } from 'react-i18next';
import { describeValue } from '../utils/describeValue';
import { useConfirmation } from './useConfirmation';
import { useFormatter } from './useFormatter';

/**
 * Returns `saveEdit(send, { changes, base })`, which calls `send(patchBody)`.
 * If someone else has changed a field, it shows their version and asks whether
 * to replace it. Declining rethrows, so the form keeps its input. A form whose
 * values are ids passes `describeCurrent(current)`, which may be async.
 */
export function useConflictPrompt(describeCurrent = describeValue) {
  const { t } = useTranslation();
  const format = useFormatter();
  const askConfirmation = useConfirmation();

  async function askToReplace(current) {
    const theirs = await describeCurrent(current, format);
    return askConfirmation({
      title: t('conflict.title'),
      message: theirs
        ? t('conflict.message', { theirs })
        : t('conflict.shortMessage'),
      confirmLabel: t('conflict.keepMine'),
    });
  }

  return async function saveEdit(send, { changes, base }) {
    try {
      return await send({ ...changes, base });
    } catch (error) {
      if (
        error.code !== 'edit_conflict' ||
        !(await askToReplace(error.current))
      ) {
        throw error;
      }
      return saveEdit(send, { changes, base: { ...base, ...error.current } });
    }
  };
}
