import { states } from 'states-us';
import SearchableSelectField from './SearchableSelectField';

const options = states.map(({ abbreviation, name }) => ({
  value: abbreviation,
  label: name,
}));

const StateField = props => (
  <SearchableSelectField {...props} options={options} />
);

export default StateField;
