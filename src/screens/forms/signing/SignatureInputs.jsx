import { StyleSheet } from 'react-native';
import Stack from '../../../components/common/Stack';
import CheckboxField from '../../../components/fields/CheckboxField';
import ChoiceField from '../../../components/fields/ChoiceField';
import TextField from '../../../components/fields/TextField';
import { palette, space } from '../../../styles/theme';
import SignatureField from '../components/SignatureField';

const SignatureInputs = ({
  signing: { page, input, errors, changeInput, setIsTyped },
}) => (
  <Stack gap="lg" style={styles.section}>
    <CheckboxField
      label={page.form.consent}
      error={errors.agreed}
      value={input.agreed}
      onChange={agreed => changeInput({ agreed })}
    />
    <ChoiceField
      label={page.form.signatureLabel}
      options={[
        { value: false, label: page.texts.draw, icon: 'draw' },
        { value: true, label: page.texts.type, icon: 'keyboard-outline' },
      ]}
      value={input.isTyped}
      onChange={setIsTyped}
    />
    {input.isTyped ? (
      <TextField
        label={page.texts.typedName}
        autoCapitalize="words"
        autoCorrect={false}
        error={errors.typedName}
        value={input.typedName}
        onChange={typedName => changeInput({ typedName })}
      />
    ) : (
      <SignatureField
        hint={page.texts.drawHint}
        clearLabel={page.texts.clear}
        error={errors.image}
        value={input.image}
        onChange={image => changeInput({ image })}
      />
    )}
  </Stack>
);

const styles = StyleSheet.create({
  section: {
    paddingTop: space.lg,
    borderTopWidth: 1,
    borderColor: palette.line,
  },
});

export default SignatureInputs;
