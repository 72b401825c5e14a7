import { useTranslation } from 'react-i18next';
import { useConfirmation } from './useConfirmation';

const describeValue = value =>
  value !== null && typeof value === 'object'
    ? Object.values(value).map(describeValue).filter(Boolean).join(', ')
    : typeof value !== 'boolean' && value;

/**
 * Returns `saveEdit(send, { changes, base })`, which calls `send(patchBody)`.
 * If someone else has changed a field, it shows their version and asks whether
 * to replace it. Declining rethrows, so the form keeps its input. A form whose
 * values are ids or instants passes `describeCurrent(current)`, which may be async.
 */
export function useConflictPrompt(describeCurrent = describeValue) {
  const { t } = useTranslation();
  const askConfirmation = useConfirmation();

  const askToReplace = async current =>
    askConfirmation({
      title: t('conflict.title'),
      message: t('conflict.message', {
        theirs: await describeCurrent(current),
      }),
      confirmLabel: t('conflict.keepMine'),
    });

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
