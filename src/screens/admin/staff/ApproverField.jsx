import { useTranslation } from 'react-i18next';
import { useMemberQuery } from '../../../api/adminApi';
import { staffSource } from '../../../components/fields/pickerSources';
import RecordIdField from '../../../components/fields/RecordIdField';

/** The value is a staff id, or null for the administrators. */
const ApproverField = ({ value, ...props }) => {
  const { t } = useTranslation();
  const { data: approver } = useMemberQuery(value, { skip: !value });
  return (
    <RecordIdField
      {...props}
      source={staffSource}
      emptyLabel={t('admin.staff.anyAdmin')}
      hint={
        approver?.permissions?.includes('timesheet-approve') === false &&
        t('admin.staff.approverLacksPermission')
      }
      initialText={approver?.displayName}
      value={value}
    />
  );
};

export default ApproverField;
