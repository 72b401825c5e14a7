import { useTranslation } from 'react-i18next';
import { workflowFilters } from '../../../../rules/workflows';
import { useWorkflowPages } from '../../../api/formsApi';
import { useSearchText } from '../../../hooks/useSearchText';
import SearchableList from '../components/SearchableList';
import StatusFilter from '../components/StatusFilter';
import { workflowType } from '../recordTypes';
import PendingRequests from '../signing/PendingRequests';
import WorkflowDetail from './WorkflowDetail';
import WorkflowRow from './WorkflowRow';

const WorkflowList = ({ status, ...screenProps }) => {
  const { t } = useTranslation();
  const search = useSearchText();

  return (
    <SearchableList
      {...screenProps}
      icon={workflowType.icon}
      query={useWorkflowPages({ q: search.q, status })}
      search={search}
      isFiltered={Boolean(status)}
      creation={{ screen: 'NewWorkflow', label: t('workflows.new') }}
      empty={{ title: t('workflows.empty'), message: t('workflows.emptyHint') }}
      detailScreen="Workflow"
      DetailComponent={WorkflowDetail}
      renderRow={(workflow, rowProps) => (
        <WorkflowRow workflow={workflow} {...rowProps} />
      )}
      banner={<PendingRequests />}
    >
      <StatusFilter statuses={workflowFilters} status={status} />
    </SearchableList>
  );
};

export default WorkflowList;
