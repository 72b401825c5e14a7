import { useTranslation } from 'react-i18next';
import Card from '../../../components/common/Card';
import Columns from '../../../components/common/Columns';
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
        <LabelledField
          form={form}
          name="stateWorkerId"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <LabelledField
          form={form}
          name="payrollId"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Columns>
      <LabelledField form={form} name="approverId" as={ApproverField} />
    </Card>
  );
};

export default EmploymentCard;
