import mapValues from 'lodash/mapValues';
import { StyleSheet } from 'react-native';
import { radii, space, tones } from '../../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

const StatusPill = ({
  label,
  icon,
  tone = 'neutral',
  maxFontSizeMultiplier,
}) => (
  <Row gap="xs" style={[styles.pill, tintStyles[tone]]}>
    {icon && <Icon name={icon} size={14} color={tones[tone].color} />}
    <AppText
      variant="small"
      tone={tone}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
    >
      {label}
    </AppText>
  </Row>
);

const tintStyles = StyleSheet.create(
  mapValues(tones, ({ tint }) => ({ backgroundColor: tint })),
);
const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: space.sm + 1,
    paddingVertical: space.xs,
    borderRadius: radii.sm,
  },
});

export default StatusPill;
