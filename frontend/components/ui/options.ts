import { capitalised } from '@hyrox/domain/text/words';

export interface Option<T> {
  value: T;
  label: string;
  /** What a screen reader says, where the label alone is unclear. */
  spokenLabel?: string;
}

/** A control that picks one of a few values. Its label is for screen readers unless it says otherwise. */
export interface ChoiceProps<T> {
  label: string;
  options: readonly Option<T>[];
  value: T | undefined;
  onChange: (value: T) => void;
}

/** Options from a list of words, labelled by a table or else capitalised. */
export function optionsOf<T extends string>(
  values: readonly T[],
  labels?: Record<T, string>,
): Option<T>[] {
  return values.map((value) => ({ value, label: labels?.[value] ?? capitalised(value) }));
}
