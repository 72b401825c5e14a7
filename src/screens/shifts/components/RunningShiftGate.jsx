import { useState } from 'react';
import { isSameGroup } from '../../../../rules/shiftOverlap';
import { useFieldData } from '../../../hooks/useFieldData';
import { isShiftOfOccurrence } from '../visitPlans';
import ForgottenShiftForm from './ForgottenShiftForm';

/**
 * Asks when the user's running shifts ended, before it shows `children`. Shifts
 * of the group `groupId`, and those that `children` start, raise no question.
 */
const RunningShiftGate = ({ groupId, children }) => {
  const { runningShifts = [], occurrences } = useFieldData().data ?? {};
  const [earlierShiftIds] = useState(runningShifts.map(shift => shift.id));
  const shifts = runningShifts.filter(
    shift =>
      earlierShiftIds.includes(shift.id) &&
      !(groupId && shift.groupId === groupId),
  );
  const latest = shifts.at(-1);
  if (!latest) {
    return children;
  }
  return (
    <ForgottenShiftForm
      key={latest.id}
      shifts={shifts.filter(
        shift => shift === latest || isSameGroup(shift, latest),
      )}
      occurrence={occurrences.find(each => isShiftOfOccurrence(latest, each))}
    />
  );
};

export default RunningShiftGate;
