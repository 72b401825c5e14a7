import noop from 'lodash/noop';
import { matchesSearch } from '../../../../rules/searchText';
import RecordPicker from '../../../components/fields/RecordPicker';

/** A `SelectField` with a search, for a long list of `options`. */
const SearchableSelectField = ({ options, value, onChange, ...props }) => {
  const records = options.map(option => ({ ...option, id: option.value }));
  const source = {
    usePages: ({ q }) => ({
      data: {
        items: records.filter(record =>
          matchesSearch(`${record.label} ${record.value}`, q),
        ),
      },
      refetch: noop,
    }),
    getLabel: record => record.label,
    getDetail: record => record.detail,
  };
  const selectedRecord = records.find(record => record.value === value) ?? {
    id: value,
    label: value,
  };

  return (
    <RecordPicker
      {...props}
      source={source}
      value={value ? selectedRecord : null}
      onChange={record => onChange(record.value)}
    />
  );
};

export default SearchableSelectField;
