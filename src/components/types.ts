import type { LucideIcon } from 'lucide-react-native';

import type { Tone } from './theme';

export type OptionValue = string | number | boolean;

export interface Option<Value extends OptionValue = string> {
  value: Value;
  label: string;
  /** Shown by radio groups and selects. */
  description?: string;
  /** The color of a selected segment. */
  tone?: Tone;
}

export interface ChoiceProps<Value extends OptionValue> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export interface Action {
  label: string;
  icon?: LucideIcon;
  onPress: () => unknown;
}
