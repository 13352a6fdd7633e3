export interface Option<Value> {
  value: Value;
  label: string;
}

/** The props of a control that selects one of a few options. */
export interface SelectProps<Value> {
  /** The group's accessible name. */
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function listOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
