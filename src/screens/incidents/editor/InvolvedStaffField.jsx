import pick from 'lodash/pick';
import uniqBy from 'lodash/uniqBy';
import { useTranslation } from 'react-i18next';
import { matchesSearch } from '../../../../rules/searchText';
import { useStaffPages } from '../../../api/directoryApi';
import { staffSource } from '../../../components/fields/pickerSources';
import RecordPicker from '../../../components/fields/RecordPicker';
import { useFieldData } from '../../../hooks/useFieldData';

/** If the directory can't be read, offers the care teams that the device holds. */
function useStaffSearch(params) {
  const query = useStaffPages(params);
  const careTeams = useFieldData().data?.careTeams;
  if (query.data || !query.error || !careTeams) {
    return query;
  }
  const items = uniqBy(careTeams, 'staffId')
    .filter(link => matchesSearch(link.staffName, params.q))
    .map(link => ({
      id: link.staffId,
      displayName: link.staffName,
      role: link.staffRole,
    }));
  return { ...query, data: { items } };
}

const source = { ...staffSource, usePages: useStaffSearch };

/** The value is a list of `{ id, displayName }`. */
const InvolvedStaffField = ({ onChange, ...props }) => {
  const { t } = useTranslation();
  return (
    <RecordPicker
      {...props}
      isMultiple
      source={source}
      placeholder={t('incidents.nobody')}
      onChange={members =>
        onChange(members.map(member => pick(member, 'id', 'displayName')))
      }
    />
  );
};

export default InvolvedStaffField;
