import { useSetupQuery } from '../../../api/adminApi';
import SetupChecklist from './SetupChecklist';

/** Until a caseload exists nobody can clock in, so Home shows the checklist too. */
const HomeSetupChecklist = () =>
  useSetupQuery().data?.caseloads === false && <SetupChecklist />;

export default HomeSetupChecklist;
