import pick from 'lodash/pick';
import { useTranslation } from 'react-i18next';
import Row from '../../../components/common/Row';
import Chip from '../../../components/fields/Chip';
import {
  clientSource,
  staffSource,
} from '../../../components/fields/pickerSources';
import RecordPicker from '../../../components/fields/RecordPicker';

/** Chooses whose schedule shows. `subject` is `{ isOther, staff, client }`. */
const SubjectFilters = ({ subject, onChange }) => {
  const { t } = useTranslation();
  const { isOther, staff, client } = subject;
  const changePerson = (key, person) =>
    onChange({
      ...subject,
      [key]: person && pick(person, 'id', 'displayName'),
    });

  return (
    <Row wraps>
      <Chip
        role="switch"
        aria-checked={isOther}
        label={t('schedule.otherSchedules')}
        icon={isOther ? 'toggle-switch' : 'toggle-switch-off-outline'}
        isSelected={isOther}
        onPress={() => onChange({ ...subject, isOther: !isOther })}
      />
      {isOther && (
        <>
          <RecordPicker
            isChip
            source={staffSource}
            label={t('terms.labels.staff')}
            emptyLabel={t('records.allStaff')}
            value={staff}
            onChange={person => changePerson('staff', person)}
          />
          <RecordPicker
            isChip
            source={clientSource}
            label={t('terms.labels.client')}
            emptyLabel={t('schedule.allClients')}
            value={client}
            onChange={person => changePerson('client', person)}
          />
        </>
      )}
    </Row>
  );
};

export default SubjectFilters;
