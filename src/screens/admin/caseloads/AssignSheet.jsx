import { useTranslation } from 'react-i18next';
import { caseloadAssignmentSchema } from '../../../../rules/schemas/caseloads';
import { useAssignCaseload } from '../../../api/adminApi';
import Button from '../../../components/common/Button';
import Sheet from '../../../components/common/Sheet';
import {
  clientSource,
  staffSource,
} from '../../../components/fields/pickerSources';
import RecordIdField from '../../../components/fields/RecordIdField';
import { useNotifier } from '../../../hooks/useNotifier';
import { useToday } from '../../../hooks/useNow';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { joinText } from '../../../utils/joinText';
import LabelledField from '../components/LabelledField';
import LinkFields from './LinkFields';

const AssignSheet = ({ member, client, onClose }) => {
  const { t } = useTranslation();
  const { notifySuccess } = useNotifier();
  const assignCaseload = useAssignCaseload();
  const form = useValidatedForm({
    schema: caseloadAssignmentSchema,
    defaultValues: {
      staffId: member?.id,
      clientIds: client ? [client.id] : [],
      role: 'primary',
      startDate: useToday(),
      endDate: null,
    },
  });
  const assign = form.createSubmitHandler(async values => {
    const { assigned, unchanged } = await assignCaseload(values);
    notifySuccess(
      joinText(
        assigned > 0 && t('admin.caseloads.assigned', { count: assigned }),
        unchanged > 0 &&
          t('admin.caseloads.alreadyAssigned', { count: unchanged }),
      ),
    );
    onClose();
  });

  return (
    <Sheet
      title={t('admin.caseloads.assign')}
      footer={
        <Button label={t('admin.caseloads.confirmAssign')} onPress={assign} />
      }
      onClose={onClose}
    >
      <LabelledField
        form={form}
        name="staffId"
        as={RecordIdField}
        source={staffSource}
        initialText={member?.displayName}
      />
      <LabelledField
        form={form}
        name="clientIds"
        as={RecordIdField}
        source={clientSource}
        initialText={client?.displayName}
        isMultiple
      />
      <LinkFields form={form} />
    </Sheet>
  );
};

export default AssignSheet;
