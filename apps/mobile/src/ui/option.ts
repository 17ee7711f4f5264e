import type { IconName } from './icons';

/** One of the things that a person can choose. */
export interface Option<Value = string> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
  /** A room number, shown on its plate. */
  plate?: string;
}

export function toggled<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
