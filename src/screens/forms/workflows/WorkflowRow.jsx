import { useNavigation } from '@react-navigation/native';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinText } from '../../../utils/joinText';
import { workflowType } from '../recordTypes';
import WorkflowPills from './WorkflowPills';

const WorkflowRow = ({ workflow, ...rowProps }) => {
  const format = useFormatter();
  const navigation = useNavigation();
  const { id, name, clientName, completedAt, submittedAt, createdAt } =
    workflow;

  return (
    <ListRow
      leading={<IconTile icon={workflowType.icon} />}
      title={name}
      subtitle={joinText(
        clientName,
        format.toDate(completedAt ?? submittedAt ?? createdAt),
      )}
      onPress={() => navigation.navigate('Workflow', { id })}
      {...rowProps}
    >
      <WorkflowPills workflow={workflow} />
    </ListRow>
  );
};

export default WorkflowRow;
