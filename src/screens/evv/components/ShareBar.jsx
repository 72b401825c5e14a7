import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Meter from '../../../components/common/Meter';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import Touchable from '../../../components/common/Touchable';
import { useFormatter } from '../../../hooks/useFormatter';
import { palette, radii, space } from '../../../styles/theme';

/** One month's or one person's verified share. With `onPress` it can be chosen. */
const ShareBar = ({ label, counts, isSelected, onPress }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const { verifiedCount, visitCount } = counts;
  // Rounded down, so that 100% means no edit at all.
  const percent = Math.floor((100 * verifiedCount) / visitCount);
  const Container = onPress ? Touchable : View;

  return (
    <Container
      accessible
      {...(onPress && { role: 'radio', 'aria-checked': isSelected, onPress })}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Row>
        <Stack gap="none" fills>
          <AppText variant="strong">{label}</AppText>
          <AppText variant="caption">
            {t('verifiedShare.counts', { verifiedCount, count: visitCount })}
          </AppText>
        </Stack>
        <AppText variant="heading" isNumeric>
          {format.toPercent(percent / 100)}
        </AppText>
      </Row>
      <Meter fraction={verifiedCount / visitCount} />
    </Container>
  );
};

const styles = StyleSheet.create({
  row: { gap: space.xs, padding: space.sm, borderRadius: radii.sm },
  selected: { backgroundColor: palette.brandTint },
});

export default ShareBar;
