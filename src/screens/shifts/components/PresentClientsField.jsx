import ChoiceField from '../../../components/fields/ChoiceField';

/** Picks some of a group's `clients`. The value is a list of them. */
const PresentClientsField = ({ clients, value, onChange, ...props }) => (
  <ChoiceField
    {...props}
    isMultiple
    options={clients.map(({ id, displayName }) => ({
      value: id,
      label: displayName,
    }))}
    value={value.map(({ id }) => id)}
    onChange={ids => onChange(clients.filter(({ id }) => ids.includes(id)))}
  />
);

export default PresentClientsField;
