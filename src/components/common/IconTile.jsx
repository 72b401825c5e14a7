import { StyleSheet, View } from 'react-native';
import { tones } from '../../styles/theme';
import Icon from './Icon';

const IconTile = ({ icon, tone = 'brand', size = 42 }) => (
  <View
    style={[
      styles.tile,
      {
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: tones[tone].tint,
      },
    ]}
  >
    <Icon
      name={icon}
      size={Math.round(size * 0.52)}
      color={tones[tone].color}
    />
  </View>
);

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

export default IconTile;
