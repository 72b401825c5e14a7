import { useTranslation } from 'react-i18next';
import Columns from '../common/Columns';
import DateField from '../fields/DateField';
import FormField from '../fields/FormField';

/** A period whose two dates are separate values of `form`, each with its error. */
const PeriodFields = ({ form, startName, endName }) => {
  const { t } = useTranslation();
  return (
    <Columns minWidth={150} gap="sm">
      <FormField
        form={form}
        name={startName}
        as={DateField}
        label={t('common.from')}
      />
      <FormField
        form={form}
        name={endName}
        as={DateField}
        label={t('common.to')}
      />
    </Columns>
  );
};

export default PeriodFields;
