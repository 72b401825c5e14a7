import { useTranslation } from 'react-i18next';
import { describeObservation } from '../../../../rules/goals';
import IconButton from '../../../components/common/IconButton';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';
import StatusPill from '../../../components/common/StatusPill';
import SyncPill from '../../../components/common/SyncPill';
import { useLocale } from '../../../hooks/useLocale';
import { joinLines, joinText } from '../../../utils/joinText';
import { getObservationAppearance } from '../appearances';

const EntryRow = ({ entry, onEdit, onRemove }) => {
  const { t } = useTranslation();
  const locale = useLocale();
  const { subject, result, details } = describeObservation(locale, entry);
  return (
    <ListRow
      isPlain
      leading={<IconTile size={36} {...getObservationAppearance(entry)} />}
      title={subject}
      subtitle={joinLines(
        joinText(result, locale.format.toTime(entry.at)),
        ...details,
      )}
      onPress={onEdit}
      action={
        onRemove && (
          <IconButton
            icon="close"
            label={t('common.removeItem', { name: `${subject}, ${result}` })}
            onPress={onRemove}
          />
        )
      }
    >
      {(onEdit || entry.syncState) && (
        <>
          {onEdit && (
            <StatusPill
              icon="pencil-outline"
              tone="brand"
              label={t(
                details.length > 0 ? 'common.edit' : 'behaviors.addDetails',
              )}
            />
          )}
          <SyncPill record={entry} />
        </>
      )}
    </ListRow>
  );
};

export default EntryRow;
