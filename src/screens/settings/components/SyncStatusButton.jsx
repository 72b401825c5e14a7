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
  const unsentCount = countQueueEntries(pending);
  const hasRefusal = pending.some(item => item.refusal);
  const icon = isOnline ? 'cloud-upload-outline' : 'cloud-off-outline';
  // Online, a ping that is on its way isn't worth the user's attention.
  if (isOnline && !hasRefusal && pending.every(item => item.batchField)) {
    return null;
  }
  return (
    <Touchable
      onPress={() => navigation.navigate('Settings')}
      style={styles.button}
    >
      <StatusPill
        maxFontSizeMultiplier={1.2}
        icon={hasRefusal ? 'cloud-alert' : icon}
        tone={hasRefusal ? 'bad' : 'caution'}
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
