import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import Button from '../../../components/common/Button';
import FieldFrame from '../../../components/fields/FieldFrame';
import { useDevice } from '../../../device/useDevice';
import { palette, radii, space } from '../../../styles/theme';

/** The value is a PNG data URL or null. One that wasn't drawn here shows as a picture. */
const SignatureField = ({
  label,
  hint,
  error,
  clearLabel,
  value,
  onChange,
}) => {
  const { t } = useTranslation();
  const { SignaturePad } = useDevice();
  const padRef = useRef(null);
  const [hasDrawn, setHasDrawn] = useState(false);
  const changeDrawing = image => {
    setHasDrawn(true);
    onChange(image);
  };
  const clearSignature = () =>
    padRef.current ? padRef.current.clear() : onChange(null);

  return (
    <View>
      <FieldFrame label={label} hint={hint} error={error}>
        <View style={[styles.pad, Boolean(error) && styles.invalid]}>
          {value && !hasDrawn ? (
            <Image
              accessible
              aria-label={label}
              source={{ uri: value }}
              resizeMode="contain"
              style={styles.image}
            />
          ) : (
            <SignaturePad ref={padRef} onChange={changeDrawing} />
          )}
        </View>
      </FieldFrame>
      <Button
        variant="text"
        icon="eraser"
        label={clearLabel ?? t('forms.clearSignature')}
        disabled={!value}
        onPress={clearSignature}
        style={styles.clearButton}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  pad: {
    height: 180,
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: palette.fieldLine,
    backgroundColor: palette.surface,
  },
  invalid: { borderColor: palette.bad },
  image: { flex: 1, margin: space.xl },
  clearButton: { alignSelf: 'flex-end' },
});

export default SignatureField;
