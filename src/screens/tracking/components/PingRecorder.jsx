import { useFieldData } from '../../../hooks/useFieldData';
import ShiftTracker from './ShiftTracker';

/** Tracks location exactly while the user has a running shift. */
const PingRecorder = () => {
  const shifts = useFieldData().data?.runningShifts ?? [];
  return shifts.length > 0 && <ShiftTracker shifts={shifts} />;
};

export default PingRecorder;
