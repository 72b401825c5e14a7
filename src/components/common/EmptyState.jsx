import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme';
import AppText from './AppText';
import IconTile from './IconTile';
import Stack from './Stack';

/** `children` is the action that the user can take next. */
const EmptyState = ({ icon, tone, title, message, children }) => (
  <Stack style={styles.state}>
    <IconTile icon={icon} tone={tone} size={60} />
    <AppText variant="heading" isCentered>
      {title}
    </AppText>
    {message && (
      <AppText tone="neutral" isCentered>
        {message}
      </AppText>
    )}
    {children}
  </Stack>
);

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: 420,
    padding: space.xl,
  },
});

export default EmptyState;
