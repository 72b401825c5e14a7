import TextField from '../../../components/fields/TextField';

const CodeField = props => (
  <TextField autoCapitalize="characters" autoCorrect={false} {...props} />
);

export default CodeField;
