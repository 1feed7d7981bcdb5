import './fields.css';
import type { ReactElement } from 'react';

interface SelectProps<Value extends string> {
  label: string;
  value: Value;
  /** The label of each value. */
  options: Record<Value, string>;
  onChange: (value: Value) => void;
}

export function Select<Value extends string>(props: SelectProps<Value>): ReactElement {
  const { label, value, options, onChange } = props;
  return (
    <label className="field">
      {label}
      <select
        value={value}
        onChange={({ target }) => {
          onChange(target.value as Value);
        }}
      >
        {Object.entries<string>(options).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

interface ToggleProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Toggle({ label, isChecked, onChange }: ToggleProps): ReactElement {
  return (
    <label className="field">
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={({ target }) => {
          onChange(target.checked);
        }}
      />
    </label>
  );
}
