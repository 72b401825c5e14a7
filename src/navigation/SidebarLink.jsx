import { memo, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/common/AppText';
import Icon from '../components/common/Icon';
import Touchable from '../components/common/Touchable';
import { palette, radii, sizes, space } from '../styles/theme';

const MAX_SHOWN_COUNT = 99;

/** `isExpanded` is given for the link that opens a group. */
const SidebarLink = ({
  icon,
  label,
  count,
  isActive,
  isExpanded,
  takesFocus,
  screen,
  onPress,
}) => {
  const color = isActive ? palette.surface : palette.onNavy;
  const linkRef = useRef(null);
  // An opening drawer takes the keyboard's focus from the screen that it covers.
  useEffect(() => {
    if (takesFocus) {
      linkRef.current.focus();
    }
  }, [takesFocus]);

  return (
    <Touchable
      ref={linkRef}
      aria-current={isActive ? 'page' : undefined}
      aria-expanded={isExpanded}
      onPress={() => onPress(screen)}
      style={[styles.link, isActive && styles.activeLink]}
    >
      <Icon name={icon} size={22} color={color} />
      <AppText variant="strong" style={[styles.label, { color }]}>
        {label}
      </AppText>
      {count > 0 && (
        <View style={styles.badge}>
          <AppText variant="small" tone="brand" isNumeric>
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </AppText>
        </View>
      )}
      {isExpanded !== undefined && (
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={color} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: space.md,
    borderRadius: radii.sm,
  },
  activeLink: { backgroundColor: palette.brand },
  label: { flex: 1, fontSize: 14 },
  badge: {
    minWidth: 24,
    alignItems: 'center',
    paddingHorizontal: space.xs + 2,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: palette.brandTint,
  },
});

export default memo(SidebarLink);
