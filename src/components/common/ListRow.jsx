import { StyleSheet, View } from 'react-native';
import { palette, radii, sizes, space } from '../../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import Stack from './Stack';
import Touchable from './Touchable';

/**
 * A row on its own card, or with `isPlain` inside one. `children` are pills
 * under the text. `trailing` is part of the row; `action` is a separate control.
 */
const ListRow = ({
  leading,
  title,
  subtitle,
  trailing,
  action,
  isSelected,
  isPlain,
  onPress,
  children,
}) => {
  const Container = onPress ? Touchable : View;
  const frameStyle = [!isPlain && styles.card, isSelected && styles.selected];
  const content = (
    <Container
      onPress={onPress}
      style={[
        styles.content,
        !isPlain && styles.padded,
        action ? styles.filling : frameStyle,
      ]}
    >
      {leading}
      <Stack gap="none" fills>
        <AppText variant="strong">{title}</AppText>
        {Boolean(subtitle) && <AppText variant="caption">{subtitle}</AppText>}
        {children && (
          <Row gap="xs" wraps style={styles.pills}>
            {children}
          </Row>
        )}
      </Stack>
      {trailing ??
        (onPress && !action && (
          <Icon name="chevron-right" color={palette.faint} />
        ))}
    </Container>
  );
  return action ? (
    <Row gap="none" style={frameStyle}>
      {content}
      <View style={!isPlain && styles.action}>{action}</View>
    </Row>
  ) : (
    content
  );
};

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.brand, backgroundColor: palette.brandTint },
  filling: { flex: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.touchTarget,
    borderRadius: radii.md,
  },
  padded: { padding: space.md },
  pills: { marginTop: space.xs },
  action: { marginRight: space.sm },
});

export default ListRow;
