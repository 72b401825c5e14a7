const SwitchList = ({ options, values, onChange }) =>
  Object.entries(options).map(([name, { label, choices }]) => (
    <label key={name}>
      {label}
      <select
        value={Object.keys(choices).find(
          choice => choices[choice] === values[name],
        )}
        onChange={event => onChange({ [name]: choices[event.target.value] })}
      >
        {Object.keys(choices).map(choice => (
          <option key={choice}>{choice}</option>
        ))}
      </select>
    </label>
  ));

export default SwitchList;
