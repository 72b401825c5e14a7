import { useId } from 'react';

/** A labelled text, date or checkbox input. An emptied date reports null. */
const Input = ({
  type = 'text',
  isMultiline,
  label,
  requiredText,
  hint,
  error,
  value,
  onChange,
  ...props
}) => {
  const messageId = useId();
  const message = error || hint;
  const sharedProps = {
    required: Boolean(requiredText),
    'aria-invalid': Boolean(error),
    'aria-describedby': message ? messageId : undefined,
    'data-invalid': Boolean(error),
    ...props,
  };
  const textProps = {
    ...sharedProps,
    value: value ?? '',
    onChange: ({ target }) =>
      onChange(type === 'date' ? target.value || null : target.value),
  };
  const labelText = requiredText ? `${label} (${requiredText})` : label;

  return (
    <div>
      {type === 'checkbox' ? (
        <label className="checkbox">
          <input
            type="checkbox"
            {...sharedProps}
            checked={Boolean(value)}
            onChange={event => onChange(event.target.checked)}
          />
          <span>{labelText}</span>
        </label>
      ) : (
        <label className="field">
          <span className="label">{labelText}</span>
          {type === 'text' && isMultiline ? (
            <textarea rows={3} {...textProps} />
          ) : (
            <input type={type} {...textProps} />
          )}
        </label>
      )}
      {message && (
        <p id={messageId} className={error ? 'error' : 'hint'}>
          {message}
        </p>
      )}
    </div>
  );
};

export default Input;
