import {clsx} from 'clsx';
import type {Control, FieldPath, FieldValues} from 'react-hook-form';

/** What ties a control to a form. */
export interface BoundField<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

/** The outlined box of an input. */
export function boxClasses(state: {invalid: boolean; focused?: boolean}) {
  const resting = state.focused ? 'border-violet' : 'border-outline';
  return clsx(
    'min-h-12 flex-row items-center rounded-2xl border',
    state.focused ? 'bg-raised' : 'bg-card',
    state.invalid ? 'border-danger-ink' : resting,
  );
}
