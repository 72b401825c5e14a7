import { Image, StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import Stack from '../../../components/common/Stack';

/** Shows a `field` as `describeField` gives it. */
const FieldValue = ({ field: { type, label, text, image } }) =>
  type === 'paragraph' ? (
    <AppText>{label}</AppText>
  ) : (
    <Stack gap="none" accessible>
      <AppText variant="caption">{label}</AppText>
      {image ? (
        <Image
          accessible
          aria-label={label}
          source={{ uri: image }}
          resizeMode="contain"
          style={styles.signature}
        />
      ) : (
        <AppText variant="strong">{text}</AppText>
      )}
    </Stack>
  );

const styles = StyleSheet.create({ signature: { width: 220, height: 72 } });

export default FieldValue;
