import { useTranslation } from 'react-i18next';
import { useOccurrenceQuery } from '../../../api/scheduleApi';
import QueryScreen from '../../../components/common/QueryScreen';
import { useToday } from '../../../hooks/useNow';
import { useProfile } from '../../../hooks/useProfile';
import AssignmentForm from './AssignmentForm';
import { createBlankValues, toFormValues } from './formValues';

/**
 * Plans a new assignment on `date`, or edits the occurrence that `assignmentId` and
 * `occurrenceStart` name. The `mode` `copy` plans the same for more staff.
 */
const AssignmentEditorScreen = ({
  assignmentId,
  occurrenceStart,
  mode,
  date,
}) => {
  const { t } = useTranslation();
  const today = useToday();
  const { timezone } = useProfile().organization;
  const query = useOccurrenceQuery(
    { assignmentId, occurrenceStart },
    { skip: !assignmentId },
  );

  if (!assignmentId) {
    return (
      <AssignmentForm
        title={t('schedule.new')}
        draftKey="assignment:new"
        defaultValues={createBlankValues(date ?? today, timezone)}
      />
    );
  }
  const renderForm = occurrence =>
    mode === 'copy' ? (
      <AssignmentForm
        title={t('schedule.addStaff')}
        draftKey={`assignment:copy:${occurrence.id}`}
        defaultValues={{ ...toFormValues(occurrence), staffId: null }}
      />
    ) : (
      <AssignmentForm
        title={t('schedule.edit')}
        draftKey={`assignment:${occurrence.id}`}
        defaultValues={toFormValues(occurrence)}
        occurrence={occurrence}
        onReload={query.refetch}
      />
    );

  return (
    <QueryScreen title={t('schedule.edit')} query={query}>
      {renderForm}
    </QueryScreen>
  );
};

export default AssignmentEditorScreen;
