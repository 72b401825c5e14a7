import { StyleSheet } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

/** A line of detail behind an icon. It draws nothing without `text`. */
const IconText = ({ icon, text }) =>
  text ? (
    <Row style={styles.line}>
      <Icon name={icon} size={18} />
      <AppText variant="caption">{text}</AppText>
    </Row>
  ) : null;

const styles = StyleSheet.create({ line: { alignItems: 'flex-start' } });

export default IconText;
