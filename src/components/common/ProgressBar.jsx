import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';
import { palette, radii, space } from '../../styles/theme';

/** The progress of a running task. The wrapper bounds Paper's bar in a browser. */
const ProgressBar = ({ label, ...props }) => (
  <View style={styles.track}>
    <PaperProgressBar aria-label={label} {...props} style={styles.track} />
  </View>
);

const styles = StyleSheet.create({
  track: {
    height: space.sm,
    borderRadius: radii.pill,
    backgroundColor: palette.brandTint,
  },
});

export default ProgressBar;
