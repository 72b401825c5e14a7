import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { palette, radii, space } from '../../styles/theme';
import Icon from '../common/Icon';
import Row from '../common/Row';

/** The outlined box of an input. It shows when the input inside has focus. */
const FieldBox = ({ icon, hasError, children }) => {
  const [hasFocus, setHasFocus] = useState(false);
  return (
    <Row
      onFocus={() => setHasFocus(true)}
      onBlur={() => setHasFocus(false)}
      style={[
        styles.box,
        hasError && styles.invalid,
        hasFocus && styles.focused,
      ]}
    >
      {icon && (
        <Icon name={icon} color={hasFocus ? palette.brand : palette.faint} />
      )}
      {children}
    </Row>
  );
};

const styles = StyleSheet.create({
  box: {
    minHeight: 52,
    paddingLeft: space.md + 2,
    paddingRight: space.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: palette.fieldLine,
    backgroundColor: palette.surface,
  },
  focused: {
    borderColor: palette.brand,
    boxShadow: `0 0 0 1px ${palette.brand}, 0 0 0 4px ${palette.brandTint}`,
  },
  invalid: { borderColor: palette.bad },
});

export default FieldBox;
