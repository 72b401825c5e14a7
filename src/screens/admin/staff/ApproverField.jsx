import { useTranslation } from 'react-i18next';
import { useMemberQuery } from '../../../api/adminApi';
import { staffSource } from '../../../components/fields/pickerSources';
import RecordPicker from '../../../components/fields/RecordPicker';

/** The value is a staff id, or null for the administrators. */
const ApproverField = ({ value, onChange, ...props }) => {
  const { t } = useTranslation();
  const { data: approver = { id: value, displayName: '…' } } = useMemberQuery(
    value,
    { skip: !value },
  );
  return (
    <RecordPicker
      {...props}
      source={staffSource}
      emptyLabel={t('admin.staff.anyAdmin')}
      hint={
        Boolean(value) &&
        approver.permissions?.includes('timesheet-approve') === false &&
        t('admin.staff.approverLacksPermission')
      }
      value={value && approver}
      onChange={member => onChange(member?.id ?? null)}
    />
  );
};

export default ApproverField;
