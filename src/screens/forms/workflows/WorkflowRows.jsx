import { useWorkflowPages } from '../../../api/formsApi';
import { usePermission } from '../../../hooks/useProfile';
import WorkflowRow from './WorkflowRow';

/** The workflows that match `filters`, for those who may read them. */
const WorkflowRows = ({ filters, isPlain }) => {
  const mayRead = usePermission('form-manage');
  const workflows =
    useWorkflowPages(filters, { skip: !mayRead }).data?.items ?? [];
  return workflows.map(workflow => (
    <WorkflowRow key={workflow.id} workflow={workflow} isPlain={isPlain} />
  ));
};

export default WorkflowRows;
