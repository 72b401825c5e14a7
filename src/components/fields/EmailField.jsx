import TextField from './TextField';

const EmailField = props => (
  <TextField
    icon="email-outline"
    inputMode="email"
    autoCapitalize="none"
    autoCorrect={false}
    {...props}
  />
);

export default EmailField;
