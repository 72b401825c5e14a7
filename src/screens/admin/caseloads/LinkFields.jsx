import { useTranslation } from 'react-i18next';
import { caseloadRoles } from '../../../../rules/schemas/caseloads';
import Columns from '../../../components/common/Columns';
import ChoiceField from '../../../components/fields/ChoiceField';
import DateField from '../../../components/fields/DateField';
import { toOptions } from '../../../components/fields/options';
import LabelledField from '../components/LabelledField';

const LinkFields = ({ form }) => {
  const { t } = useTranslation();
  return (
    <>
      <LabelledField
        form={form}
        name="role"
        as={ChoiceField}
        options={toOptions(t, 'admin.caseloads.roles', caseloadRoles)}
      />
      <Columns minWidth={180}>
        <LabelledField form={form} name="startDate" as={DateField} />
        <LabelledField
          form={form}
          name="endDate"
          as={DateField}
          hint={t('admin.hints.endDate')}
          isClearable
        />
      </Columns>
    </>
  );
};

export default LinkFields;
