import { useAnnouncement } from '../../hooks/useAnnouncement';
import { joinLines } from '../../utils/joinText';
import AppText from '../common/AppText';
import Stack from '../common/Stack';

/**
 * Puts a label above a control, and its hint or error below. A control that
 * shows its own label sets `hidesLabel`.
 */
const FieldFrame = ({ label, hidesLabel, hint, error, children }) => {
  useAnnouncement(error && joinLines(label, error));
  return (
    <Stack gap="xs">
      {label && !hidesLabel && <AppText variant="label">{label}</AppText>}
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
};

export default FieldFrame;
