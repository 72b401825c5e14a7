import { StyleSheet, View } from 'react-native';
import Gradient from '../../../components/common/Gradient';
import Icon from '../../../components/common/Icon';
import { gradients, palette, radii } from '../../../styles/theme';

const AssistantMark = () => (
  <View style={styles.mark}>
    <Gradient colors={gradients.assistant} />
    <Icon name="creation" size={18} color={palette.surface} />
  </View>
);

const styles = StyleSheet.create({
  mark: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    overflow: 'hidden',
  },
});

export default AssistantMark;
