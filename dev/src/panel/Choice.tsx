interface Props<Value> {
  label: string;
  /** By label. */
  options: Record<string, Value>;
  value: Value;
  onChange: (value: Value) => void;
}

export function Choice<const Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const entries = Object.entries(options);
  const chosen = entries.find(
    ([, option]) => JSON.stringify(option) === JSON.stringify(value),
  );

  function choose(index: number): void {
    const entry = entries[index];
    if (entry) {
      onChange(entry[1]);
    }
  }

  return (
    <label className="line">
      <span className="soft">{label}</span>
      <select
        value={chosen?.[0]}
        onChange={event => choose(event.target.selectedIndex)}>
        {entries.map(([name]) => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}
