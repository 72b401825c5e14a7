const DateTimeInput = ({ mode, value, onChange, label, textStyle }) => (
  <input
    type={mode}
    aria-label={label}
    max={mode === 'date' ? '2199-12-31' : undefined}
    value={value ?? ''}
    onChange={event => onChange(event.target.value || null)}
    style={{ ...textStyle, ...inputStyle }}
  />
);

const inputStyle = {
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  padding: 0,
  border: 0,
  background: 'none',
};

export default DateTimeInput;
