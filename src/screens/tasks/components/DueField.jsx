import { useTranslation } from 'react-i18next';
import { toInstant, toLocalDate, toLocalTime } from '../../../../rules/time';
import Columns from '../../../components/common/Columns';
import DateField from '../../../components/fields/DateField';
import FieldFrame from '../../../components/fields/FieldFrame';
import { useProfile } from '../../../hooks/useProfile';

const DEFAULT_DUE_TIME = '17:00';

/** The value is an instant, or null. A date alone is enough to set it. */
const DueField = ({ error, value, onChange }) => {
  const { t } = useTranslation();
  const { timezone } = useProfile().organization;
  const date = value && toLocalDate(value, timezone);
  const time = value && toLocalTime(value, timezone);
  const changeDue = (newDate, newTime) =>
    onChange(
      newDate && toInstant(newDate, newTime ?? DEFAULT_DUE_TIME, timezone),
    );

  return (
    <FieldFrame error={error}>
      <Columns minWidth={200}>
        <DateField
          isClearable
          label={t('tasks.dueDate')}
          value={date}
          onChange={newDate => changeDue(newDate, time)}
        />
        {value !== null && (
          <DateField
            mode="time"
            label={t('tasks.dueTime')}
            value={time}
            onChange={newTime => changeDue(date, newTime)}
          />
        )}
      </Columns>
    </FieldFrame>
  );
};

export default DueField;
