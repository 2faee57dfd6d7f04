import type {ReactNode} from 'react';
import {Label} from 'react-aria-components';

/** What every control takes, in a form or on its own. */
export interface ControlProps {
  label: string;
  hideLabel?: boolean;
  note?: ReactNode;
  isInvalid?: boolean;
  isDisabled?: boolean;
  autoFocus?: boolean;
  className?: string;
  onBlur?: () => void;
  /** Receives the part to focus when the value is refused. */
  ref?: (element: HTMLElement | null) => void;
}

export function FieldLabel({
  label,
  hideLabel,
}: Pick<ControlProps, 'label' | 'hideLabel'>) {
  return (
    <Label className={hideLabel ? 'sr-only' : 'font-semibold'}>{label}</Label>
  );
}
