import AppText from '../common/AppText';
import Stack from '../common/Stack';

/** Puts a label above a control, and its hint or error below. */
const FieldFrame = ({ label, hint, error, children }) => (
  <Stack gap="xs">
    {label && <AppText variant="label">{label}</AppText>}
    {children}
    {error ? (
      <AppText role="alert" variant="label" tone="bad">
        {error}
      </AppText>
    ) : (
      Boolean(hint) && <AppText variant="caption">{hint}</AppText>
    )}
  </Stack>
);

export default FieldFrame;
