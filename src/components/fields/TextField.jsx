import { StyleSheet, TextInput } from 'react-native';
import { inputTextStyle, palette, space } from '../../styles/theme';
import FieldBox from './FieldBox';
import FieldFrame from './FieldFrame';

const LINE_HEIGHT = 24;

/** `rows` makes it multiline. Other props go to the TextInput. */
const TextField = ({
  label,
  hint,
  error,
  icon,
  rows,
  value,
  onChange,
  accessory,
  ...props
}) => (
  <FieldFrame label={label} hint={hint} error={error}>
    <FieldBox icon={icon} hasError={Boolean(error)}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={palette.faint}
        multiline={Boolean(rows)}
        // iOS then scrolls the screen, not the input, to keep the caret in view.
        scrollEnabled={false}
        value={value ?? ''}
        onChangeText={onChange}
        {...props}
        style={[
          styles.input,
          rows && [styles.multiline, { minHeight: (rows + 1) * LINE_HEIGHT }],
        ]}
      />
      {accessory}
    </FieldBox>
  </FieldFrame>
);

const styles = StyleSheet.create({
  input: {
    ...inputTextStyle,
    flex: 1,
    minWidth: 0,
    paddingVertical: space.md,
    paddingLeft: 0,
    paddingRight: space.sm,
  },
  multiline: { lineHeight: LINE_HEIGHT, textAlignVertical: 'top' },
});

export default TextField;
