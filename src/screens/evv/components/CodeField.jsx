import TextField from '../../../components/fields/TextField';

/** A text field for an id or a code, which the keyboard must leave as typed. */
const CodeField = props => (
  <TextField autoCapitalize="none" autoCorrect={false} {...props} />
);

export default CodeField;
