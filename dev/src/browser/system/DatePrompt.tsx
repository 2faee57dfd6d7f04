import type {DateDialogProps} from '@douz/app/src/device/views';
import {useRef} from 'react';
import {SystemDialog} from './SystemDialog';

export function DatePrompt({
  label,
  value,
  earliest,
  latest,
  onPick,
  onCancel,
}: DateDialogProps) {
  const input = useRef<HTMLInputElement>(null);

  function pick(): void {
    if (input.current?.reportValidity()) {
      onPick(input.current.value);
    }
  }

  return (
    <SystemDialog title={label} choices={{Cancel: onCancel, OK: pick}}>
      <input
        ref={input}
        type="date"
        aria-label="Date"
        required
        autoFocus
        defaultValue={value}
        min={earliest}
        max={latest}
        onKeyDown={({key}) => key === 'Enter' && pick()}
      />
    </SystemDialog>
  );
}
