import DrawingBox from './DrawingBox';
import Input from './Input';

const SignatureSection = ({ signing }) => {
  const {
    page: { form, texts },
    input,
    errors,
    changeInput,
  } = signing;
  const renderChoice = (isTyped, label) => (
    <label className="choice">
      <input
        type="radio"
        name="signatureKind"
        checked={input.isTyped === isTyped}
        onChange={() => signing.setIsTyped(isTyped)}
      />
      {label}
    </label>
  );

  return (
    <>
      <Input
        type="checkbox"
        required
        label={form.consent}
        error={errors.agreed}
        value={input.agreed}
        onChange={agreed => changeInput({ agreed })}
      />
      <fieldset>
        <legend className="label">{form.signatureLabel}</legend>
        <div className="choices">
          {renderChoice(false, texts.draw)}
          {renderChoice(true, texts.type)}
        </div>
      </fieldset>
      {input.isTyped ? (
        <Input
          autoComplete="name"
          label={texts.typedName}
          error={errors.typedName}
          value={input.typedName}
          onChange={typedName => changeInput({ typedName })}
        />
      ) : (
        <DrawingBox
          texts={texts}
          error={errors.image}
          onChange={image => changeInput({ image })}
        />
      )}
    </>
  );
};

export default SignatureSection;
