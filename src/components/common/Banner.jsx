import { StyleSheet } from 'react-native';
import { radii, space, tones } from '../../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import Stack from './Stack';

const defaultIcons = {
  good: 'check-circle-outline',
  caution: 'alert-outline',
  bad: 'alert-circle-outline',
};

const Banner = ({ tone = 'notice', icon, title, message, children }) => (
  <Row
    gap="md"
    style={[
      styles.banner,
      {
        backgroundColor: tones[tone].tint,
        borderColor: `${tones[tone].color}33`,
      },
    ]}
  >
    <Icon
      name={icon ?? defaultIcons[tone] ?? 'information-outline'}
      size={22}
      color={tones[tone].color}
    />
    <Stack gap="xs" fills>
      {Boolean(title) && (
        <AppText variant="strong" tone={tone}>
          {title}
        </AppText>
      )}
      {Boolean(message) && <AppText>{message}</AppText>}
      {children}
    </Stack>
  </Row>
);

const styles = StyleSheet.create({
  banner: {
    alignItems: 'flex-start',
    padding: space.md,
    borderRadius: radii.md,
    borderWidth: 1,
  },
});

export default Banner;
