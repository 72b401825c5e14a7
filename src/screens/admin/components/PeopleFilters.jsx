import { useTranslation } from 'react-i18next';
import {
  anyClientSource,
  anyStaffSource,
} from '../../../components/fields/pickerSources';
import RecordPicker from '../../../components/fields/RecordPicker';

/** Filter chips for a staff member and a client, former ones included. */
const PeopleFilters = ({ member, onMemberChange, client, onClientChange }) => {
  const { t } = useTranslation();
  return (
    <>
      <RecordPicker
        isChip
        icon={null}
        source={anyStaffSource}
        label={t('terms.labels.staff')}
        emptyLabel={t('records.allStaff')}
        value={member}
        onChange={onMemberChange}
      />
      <RecordPicker
        isChip
        icon={null}
        source={anyClientSource}
        label={t('terms.labels.client')}
        emptyLabel={t('admin.allClients')}
        value={client}
        onChange={onClientChange}
      />
    </>
  );
};

export default PeopleFilters;
