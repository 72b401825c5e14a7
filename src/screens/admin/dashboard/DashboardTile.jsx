import { StyleSheet } from 'react-native';
import Touchable from '../../../components/common/Touchable';
import { palette, radii, shadows, space } from '../../../styles/theme';

const DashboardTile = ({ style, ...props }) => (
  <Touchable {...props} style={[styles.tile, style]} />
);

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
    boxShadow: shadows.card,
  },
});

export default DashboardTile;
