import { StyleSheet, View } from 'react-native';
import { palette, radii, space } from '../../styles/theme';
import AppText from './AppText';
import Row from './Row';
import Stack from './Stack';

/** One large total with its `pill`, above smaller `figures` of `{ label, value }`. */
const TotalCard = ({ label, value, pill, figures }) => (
  <Stack style={styles.card}>
    <View style={styles.disc} />
    <Stack gap="none">
      <Row isSpread wraps>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {pill}
      </Row>
      <AppText variant="display" isNumeric style={styles.value}>
        {value}
      </AppText>
    </Stack>
    <Row gap="xl" wraps>
      {figures.map(figure => (
        <Stack key={figure.label} accessible gap="none">
          <AppText variant="heading" isNumeric style={styles.value}>
            {figure.value}
          </AppText>
          <AppText variant="small" style={styles.label}>
            {figure.label}
          </AppText>
        </Stack>
      ))}
    </Row>
  </Stack>
);

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    borderRadius: radii.lg,
    backgroundColor: palette.brand,
    overflow: 'hidden',
  },
  disc: {
    position: 'absolute',
    top: -60,
    right: -50,
    width: 200,
    height: 200,
    borderRadius: radii.pill,
    backgroundColor: palette.surface,
    opacity: 0.08,
  },
  label: { color: palette.brandTint },
  value: { color: palette.surface },
});

export default TotalCard;
