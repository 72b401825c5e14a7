import { useFieldData } from '../../../hooks/useFieldData';
import SessionActions from './SessionActions';

const StaffSessionActions = () => (
  <SessionActions runningShift={useFieldData().data?.runningShifts[0]} />
);

export default StaffSessionActions;
