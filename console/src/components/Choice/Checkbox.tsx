import {clsx} from 'clsx';
import {
  Checkbox as AriaCheckbox,
  type CheckboxProps,
} from 'react-aria-components';
import {Icon} from '../Icon/Icon';
import {Tick} from '../Icon/marks';

interface Props extends Omit<CheckboxProps, 'className' | 'children'> {
  label: string;
  detail?: string;
  className?: string;
}

export function Checkbox({label, detail, className, ...checkbox}: Props) {
  return (
    <AriaCheckbox
      className={clsx(
        'pressable group relative flex min-h-11 items-center gap-3 rounded-xl py-1',
        className,
      )}
      {...checkbox}>
      <span className="grid size-6 shrink-0 place-items-center rounded-lg border border-outline text-transparent group-data-[selected]:border-lime-ink group-data-[selected]:bg-lime group-data-[selected]:text-on-hue">
        <Icon glyph={Tick} size={18} />
      </span>
      <span className="min-w-0">
        {label}
        {detail && (
          <span className="block text-small text-ink-soft">{detail}</span>
        )}
      </span>
    </AriaCheckbox>
  );
}
