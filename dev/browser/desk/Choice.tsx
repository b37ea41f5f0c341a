interface ChoiceProps<Value extends string> {
  label: string;
  value: Value;
  options: Partial<Record<Value, string>>;
  onChange: (value: Value) => void;
}

export function Choice<Value extends string>({
  label,
  value,
  options,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={value}
        onChange={event => onChange(event.target.value as Value)}
      >
        {(Object.keys(options) as Value[]).map(option => (
          <option key={option} value={option}>
            {options[option]}
          </option>
        ))}
      </select>
    </label>
  );
}
