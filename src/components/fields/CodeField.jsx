import TextField from './TextField';

/** A text field for an id or a code, which the keyboard must not correct. */
const CodeField = props => (
  <TextField autoCapitalize="characters" autoCorrect={false} {...props} />
);

export default CodeField;
