import { StyleSheet, View } from 'react-native';
import { reflowText } from '../../../../rules/reflowText';
import AppText from '../../../components/common/AppText';
import { palette, space } from '../../../styles/theme';

const Quote = ({ text }) => (
  <View style={styles.quote}>
    <AppText selectable>{`“${reflowText(text)}”`}</AppText>
  </View>
);

const styles = StyleSheet.create({
  quote: {
    paddingLeft: space.md,
    borderLeftWidth: 3,
    borderColor: palette.fieldLine,
  },
});

export default Quote;
