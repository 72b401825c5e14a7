import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';
import { useFormatter } from '../../../hooks/useFormatter';
import { describeError } from '../../../utils/describeError';
import { joinLines } from '../../../utils/joinText';
import { describeOrigin, getEntryTitle } from '../describeEntry';

const appearances = {
  pending: { icon: 'cloud-upload-outline', tone: 'caution' },
  blocked: { icon: 'timer-sand', tone: 'neutral' },
  refused: { icon: 'cloud-alert', tone: 'bad' },
};

const QueueEntryRow = ({ entry, onOpen }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const [{ refusal }] = entry.items;
  return (
    <ListRow
      isPlain
      leading={<IconTile {...appearances[entry.state]} />}
      title={getEntryTitle(entry, t)}
      subtitle={joinLines(
        describeOrigin(entry, format),
        entry.state === 'blocked' && t('queue.blocked'),
      )}
      onPress={refusal && onOpen}
    >
      {refusal && (
        <AppText variant="label" tone="bad">
          {describeError(refusal, t)}
        </AppText>
      )}
    </ListRow>
  );
};

export default QueueEntryRow;
