import { useTranslation } from 'react-i18next';
import Columns from '../common/Columns';
import DateField from './DateField';
import FieldFrame from './FieldFrame';

/** The value is `{ from, to }`. Either date is null while it is being typed. */
const DateRangeField = ({ error, value, onChange }) => {
  const { t } = useTranslation();
  return (
    <FieldFrame error={error}>
      <Columns minWidth={140} gap="sm">
        <DateField
          label={t('common.from')}
          value={value.from}
          onChange={from => onChange({ ...value, from })}
        />
        <DateField
          label={t('common.to')}
          value={value.to}
          onChange={to => onChange({ ...value, to })}
        />
      </Columns>
    </FieldFrame>
  );
};

export default DateRangeField;
