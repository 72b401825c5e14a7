import { useTranslation } from 'react-i18next';
import { useWorkflowQuery } from '../../../api/formsApi';
import QueryScreen from '../../../components/common/QueryScreen';
import { usePolling } from '../../../hooks/usePolling';
import WorkflowBuilder from '../builder/WorkflowBuilder';
import WorkflowView from './WorkflowView';

const POLL_INTERVAL_MS = 15000;

const WorkflowDetail = ({ id }) => {
  const { t } = useTranslation();
  const query = useWorkflowQuery(id);
  usePolling(
    query.refetch,
    query.data?.status === 'sent' ? POLL_INTERVAL_MS : null,
  );

  const renderWorkflow = workflow => {
    const Content =
      workflow.status === 'draft' ? WorkflowBuilder : WorkflowView;
    return <Content key={id} workflow={workflow} />;
  };

  return (
    <QueryScreen title={t('workflows.one')} query={query}>
      {renderWorkflow}
    </QueryScreen>
  );
};

export default WorkflowDetail;
