import AppText from '../../../components/common/AppText';
import { useNow } from '../../../hooks/useNow';

const ShiftTimer = ({ shift, ...textProps }) => {
  const elapsedMs = Date.parse(useNow(1000)) - Date.parse(shift.effectiveStart);
  const seconds = Math.max(0, Math.floor(elapsedMs / 1000));
  const parts = [seconds / 3600, (seconds / 60) % 60, seconds % 60];
  return (
    <AppText role="timer" isNumeric {...textProps}>
      {parts.map(part => String(Math.floor(part)).padStart(2, '0')).join(':')}
    </AppText>
  );
};

export default ShiftTimer;
