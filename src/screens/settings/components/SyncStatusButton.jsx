import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import StatusPill from '../../../components/common/StatusPill';
import Touchable from '../../../components/common/Touchable';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useOutboxItems } from '../../../hooks/useOutbox';
import { sizes, space } from '../../../styles/theme';
import { countQueueEntries } from '../../../sync/queueEntries';

/** Shows in every header that the app is offline, or that work is unsent. */
const SyncStatusButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { pending } = useOutboxItems();
  // Pings aren't work that the user did, and count only when they need fixing.
  const unsentCount = countQueueEntries(
    pending.filter(item => !item.batchField || item.refusal),
  );
  if (isOnline && unsentCount === 0) {
    return null;
  }
  return (
    <Touchable
      onPress={() => navigation.navigate('Settings')}
      style={styles.button}
    >
      <StatusPill
        icon={isOnline ? 'cloud-upload-outline' : 'cloud-off-outline'}
        tone={pending.some(item => item.refusal) ? 'bad' : 'caution'}
        label={
          unsentCount > 0
            ? t('sync.unsent', { count: unsentCount })
            : t('sync.offline')
        }
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
});

export default SyncStatusButton;
