import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import Stack from '../../../components/common/Stack';
import FieldFrame from '../../../components/fields/FieldFrame';
import TextField from '../../../components/fields/TextField';
import FieldInput from '../components/FieldInput';
import FieldValue from '../components/FieldValue';
import SignatureInputs from './SignatureInputs';

const SigningForm = ({ signing }) => {
  const {
    page,
    input,
    errors,
    failureText,
    changeInput,
    changeValue,
    getValue,
  } = signing;
  const { form, texts } = page;

  const renderField = field =>
    field.isEditable ? (
      <FieldInput
        key={field.key}
        field={field}
        requiredText={texts.required}
        hint={field.text || undefined}
        error={errors[`values.${field.key}`]}
        value={getValue(field)}
        onChange={value => changeValue(field.key, value)}
      />
    ) : (
      <FieldValue key={field.key} field={field} />
    );

  return (
    <>
      <Stack gap="none">
        <AppText role="heading" aria-level={2} variant="title">
          {form.title}
        </AppText>
        <AppText tone="neutral">
          {[...form.notes, `${texts.signingAs}: ${page.signerName}`].join('\n')}
        </AppText>
      </Stack>
      {form.language !== page.language && (
        <Banner tone="caution" icon="translate" message={texts.notTranslated} />
      )}
      <Stack gap="lg" lang={form.language}>
        {form.fields.map(renderField)}
      </Stack>
      {input.isDeclining ? (
        <TextField
          label={texts.declineReason}
          rows={3}
          autoFocus
          error={errors.reason}
          value={input.reason}
          onChange={reason => changeInput({ reason })}
        />
      ) : (
        <SignatureInputs signing={signing} />
      )}
      <FieldFrame error={failureText}>
        <Button
          variant={input.isDeclining ? 'danger' : 'primary'}
          label={input.isDeclining ? texts.confirmDecline : texts.sign}
          onPress={signing.submit}
        />
      </FieldFrame>
      <Button
        variant="text"
        label={input.isDeclining ? texts.back : texts.decline}
        onPress={signing.toggleDeclining}
      />
    </>
  );
};

export default SigningForm;
