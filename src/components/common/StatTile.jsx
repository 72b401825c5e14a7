import { StyleSheet } from 'react-native';
import { radii, space, tones } from '../../styles/theme';
import AppText from './AppText';
import Stack from './Stack';

const StatTile = ({ label, value, tone = 'neutral' }) => (
  <Stack
    accessible
    gap="none"
    style={[styles.tile, { backgroundColor: tones[tone].tint }]}
  >
    <AppText variant="title" isNumeric>
      {value}
    </AppText>
    <AppText variant="label" tone={tone}>
      {label}
    </AppText>
  </Stack>
);

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: space.md, borderRadius: radii.md },
});

export default StatTile;
