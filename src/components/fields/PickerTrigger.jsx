import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { inputTextStyle, palette, space } from '../../styles/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Touchable from '../common/Touchable';
import Chip from './Chip';
import FieldBox from './FieldBox';
import FieldFrame from './FieldFrame';

/** Opens a picker. It looks like a field, or with `isChip` like a list's filter. */
const PickerTrigger = ({
  label,
  hint,
  error,
  icon,
  placeholder,
  text,
  isChip,
  disabled,
  onPress,
}) => {
  const { t } = useTranslation();
  const shownText = text || placeholder || t('common.choose');
  const buttonProps = {
    'aria-label': `${label}: ${shownText}`,
    disabled,
    onPress,
  };

  if (isChip) {
    return (
      <Chip
        {...buttonProps}
        label={shownText}
        icon={icon}
        trailingIcon="chevron-down"
        isSelected={Boolean(text && placeholder)}
      />
    );
  }
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable {...buttonProps}>
        <FieldBox icon={icon} hasError={Boolean(error)}>
          <Row isSpread style={styles.content}>
            <AppText style={[inputTextStyle, !text && styles.placeholder]}>
              {shownText}
            </AppText>
            <Icon name="chevron-down" size={22} />
          </Row>
        </FieldBox>
      </Touchable>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1, paddingVertical: space.sm, paddingRight: space.sm },
  placeholder: { color: palette.faint },
});

export default PickerTrigger;
