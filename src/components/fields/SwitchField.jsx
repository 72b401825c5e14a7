import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { sizes } from '../../styles/theme';
import AppText from '../common/AppText';
import Row from '../common/Row';
import Stack from '../common/Stack';
import FieldFrame from './FieldFrame';

const SwitchField = ({ label, hint, error, value, onChange, disabled }) => (
  <FieldFrame label={label} hidesLabel error={error}>
    <Row gap="md" style={styles.row}>
      <Stack gap="none" fills>
        <AppText variant="strong">{label}</AppText>
        {hint && <AppText variant="caption">{hint}</AppText>}
      </Stack>
      <Switch
        // The native switch ignores `aria-label`.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
      />
    </Row>
  </FieldFrame>
);

const styles = StyleSheet.create({ row: { minHeight: sizes.touchTarget } });

export default SwitchField;
