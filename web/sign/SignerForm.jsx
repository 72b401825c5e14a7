import { useEffect, useRef } from 'react';
import Input from './Input';
import ReadOnlyField from './ReadOnlyField';
import SignatureSection from './SignatureSection';

const SignerForm = ({ signing }) => {
  const { page, input, errors, failure, failureText, isBusy } = signing;
  const { form, texts } = page;
  const formRef = useRef(null);
  useEffect(() => {
    if (failure) {
      formRef.current.querySelector('[data-invalid="true"]')?.focus();
    }
  }, [failure]);

  function submitForm(event) {
    event.preventDefault();
    signing.submit();
  }

  const renderInput = field => (
    <Input
      key={field.key}
      type={field.type}
      isMultiline={field.multiline}
      label={field.label}
      requiredText={field.required ? texts.required : undefined}
      hint={field.text}
      error={errors[`values.${field.key}`]}
      value={signing.getValue(field)}
      onChange={value => signing.changeValue(field.key, value)}
    />
  );

  return (
    <form ref={formRef} className="stack" noValidate onSubmit={submitForm}>
      <div>
        <h1 lang={form.language}>{form.title}</h1>
        <p className="quiet">{form.notes.join('\n')}</p>
        <p className="quiet">
          {texts.signingAs}: <strong>{page.signerName}</strong>
        </p>
      </div>
      {form.language !== page.language && (
        <p className="notice">{texts.notTranslated}</p>
      )}
      <div className="stack" lang={form.language}>
        {form.fields.map(field =>
          field.isEditable ? (
            renderInput(field)
          ) : (
            <ReadOnlyField key={field.key} field={field} />
          ),
        )}
      </div>
      <hr />
      {input.isDeclining ? (
        <Input
          isMultiline
          autoFocus
          label={texts.declineReason}
          error={errors.reason}
          value={input.reason}
          onChange={reason => signing.changeInput({ reason })}
        />
      ) : (
        <SignatureSection signing={signing} />
      )}
      {failureText && (
        <p className="notice failure" role="alert">
          {failureText}
        </p>
      )}
      <button
        className={input.isDeclining ? 'button danger' : 'button'}
        aria-disabled={isBusy}
      >
        {input.isDeclining ? texts.confirmDecline : texts.sign}
      </button>
      <button
        type="button"
        className="button plain"
        onClick={signing.toggleDeclining}
      >
        {input.isDeclining ? texts.back : texts.decline}
      </button>
    </form>
  );
};

export default SignerForm;
