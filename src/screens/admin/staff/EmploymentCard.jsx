import { useTranslation } from 'react-i18next';
import Card from '../../../components/common/Card';
import Columns from '../../../components/common/Columns';
import CodeField from '../../../components/fields/CodeField';
import DateField from '../../../components/fields/DateField';
import LabelledField from '../components/LabelledField';
import ApproverField from './ApproverField';

const EmploymentCard = ({ form }) => {
  const { t } = useTranslation();
  return (
    <Card
      title={t('admin.staff.employment')}
      icon="badge-account-horizontal-outline"
    >
      <LabelledField form={form} name="dob" as={DateField} isClearable />
      <Columns minWidth={180}>
        <LabelledField form={form} name="stateWorkerId" as={CodeField} />
        <LabelledField form={form} name="payrollId" as={CodeField} />
      </Columns>
      <LabelledField form={form} name="approverId" as={ApproverField} />
    </Card>
  );
};

export default EmploymentCard;
