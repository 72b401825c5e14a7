import pick from 'lodash/pick';
import { useTranslation } from 'react-i18next';
import { clientIdentitySchema } from '../../../../rules/schemas/clients';
import { useFindDuplicates } from '../../../api/adminApi';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinLines, joinText } from '../../../utils/joinText';
import { describeClientDates } from './describeClient';

const identityFields = Object.keys(clientIdentitySchema.shape);

/**
 * Returns `checkDuplicates(values, changes)`, which warns of clients who are
 * likely the same person, and rejects unless the user chooses to go on.
 */
export function useDuplicateCheck() {
  const { t } = useTranslation();
  const format = useFormatter();
  const askConfirmation = useConfirmation();
  const findDuplicates = useFindDuplicates();

  return async function checkDuplicates(values, changes) {
    if (!identityFields.some(field => field in changes)) {
      return;
    }
    const { items } = await findDuplicates(pick(values, identityFields));
    const lines = items.map(client =>
      joinText(client.displayName, describeClientDates(t, format, client)),
    );
    const isConfirmed =
      items.length === 0 ||
      (await askConfirmation({
        title: t('admin.clients.duplicateTitle'),
        message: t('admin.clients.duplicateMessage', {
          clients: joinLines(...lines),
        }),
        confirmLabel: t('admin.clients.saveAnyway'),
      }));
    if (!isConfirmed) {
      throw Object.assign(
        new Error('Save cancelled at the duplicate warning'),
        { code: 'cancelled' },
      );
    }
  };
}
