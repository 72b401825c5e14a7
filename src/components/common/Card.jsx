import { StyleSheet, View } from 'react-native';
import { palette, radii, shadows, space } from '../../styles/theme';
import AppText from './AppText';
import IconTile from './IconTile';
import Row from './Row';
import Stack from './Stack';

const Card = ({ title, icon, tone, action, style, children }) => (
  <View style={[styles.card, style]}>
    {title && (
      <Row gap="md">
        {icon && <IconTile icon={icon} tone={tone} size={34} />}
        <Stack fills>
          <AppText role="heading" aria-level={2} variant="heading">
            {title}
          </AppText>
        </Stack>
        {action}
      </Row>
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
    boxShadow: shadows.card,
  },
});

export default Card;
