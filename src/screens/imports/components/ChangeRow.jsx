import { useTranslation } from 'react-i18next';
import { describeAddress } from '../../../../rules/describeAddress';
import ListRow from '../../../components/common/ListRow';
import Monogram from '../../../components/common/Monogram';
import StatusPill from '../../../components/common/StatusPill';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinLines, joinText } from '../../../utils/joinText';

const ChangeRow = ({ change }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const { row, dob, role, address, changedFields } = change;
  const fields = changedFields
    .map(field => t(`admin.fields.${field}`))
    .join(', ');

  return (
    <ListRow
      isPlain
      leading={<Monogram name={change.displayName} />}
      title={change.displayName}
      subtitle={joinLines(
        joinText(
          t('imports.row', { row }),
          role && t(`terms.roles.${role}`),
          dob && t('admin.clients.born', { date: format.toDate(dob) }),
          change.medicaidId,
        ),
        change.email,
        address && describeAddress(address),
      )}
    >
      {change.action === 'create' ? (
        <StatusPill tone="good" icon="plus" label={t('imports.willCreate')} />
      ) : (
        <StatusPill
          tone="notice"
          icon="pencil-outline"
          label={t('imports.willUpdate', { fields })}
        />
      )}
    </ListRow>
  );
};

export default ChangeRow;
