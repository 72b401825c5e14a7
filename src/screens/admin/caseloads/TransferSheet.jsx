import { useTranslation } from 'react-i18next';
import { caseloadTransferSchema } from '../../../../rules/schemas/caseloads';
import { useTransferCaseload } from '../../../api/adminApi';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Sheet from '../../../components/common/Sheet';
import DateField from '../../../components/fields/DateField';
import {
  anyStaffSource,
  staffSource,
} from '../../../components/fields/pickerSources';
import RecordIdField from '../../../components/fields/RecordIdField';
import { useNotifier } from '../../../hooks/useNotifier';
import { useToday } from '../../../hooks/useNow';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import LabelledField from '../components/LabelledField';

const TransferSheet = ({ member, onClose }) => {
  const { t } = useTranslation();
  const { notifySuccess, notifyProblem } = useNotifier();
  const transferCaseload = useTransferCaseload();
  const form = useValidatedForm({
    schema: caseloadTransferSchema,
    defaultValues: { fromStaffId: member?.id, startDate: useToday() },
  });
  const transfer = form.createSubmitHandler(async values => {
    const { moved, uncoveredAssignmentCount } = await transferCaseload(values);
    notifySuccess(t('admin.caseloads.moved', { count: moved }));
    if (uncoveredAssignmentCount > 0) {
      notifyProblem(
        t('admin.caseloads.uncovered', { count: uncoveredAssignmentCount }),
      );
    }
    onClose();
  });

  return (
    <Sheet
      title={t('admin.caseloads.transfer')}
      footer={
        <Button
          label={t('admin.caseloads.confirmTransfer')}
          onPress={transfer}
        />
      }
      onClose={onClose}
    >
      <AppText>{t('admin.caseloads.transferMessage')}</AppText>
      <LabelledField
        form={form}
        name="fromStaffId"
        as={RecordIdField}
        source={anyStaffSource}
        initialText={member?.displayName}
      />
      <LabelledField
        form={form}
        name="toStaffId"
        as={RecordIdField}
        source={staffSource}
      />
      <LabelledField form={form} name="startDate" as={DateField} />
    </Sheet>
  );
};

export default TransferSheet;
