import {clsx} from 'clsx';

const LOOKS = {
  primary: 'bg-action px-5 text-on-action hover:contrast-75',
  secondary: 'bg-quiet px-5 text-ink',
  outline: 'border border-outline px-5 text-ink',
  text: 'px-2 text-violet-ink',
  danger: 'bg-danger-tint px-5 text-danger-ink',
};

export type ButtonVariant = keyof typeof LOOKS;

export function buttonLook(variant: ButtonVariant, className?: string): string {
  return clsx(
    'pressable inline-flex min-h-11 items-center justify-center gap-2 rounded-full py-2 text-center font-semibold',
    LOOKS[variant],
    className,
  );
}

export const DISC_LOOK =
  'pressable grid size-11 shrink-0 place-items-center rounded-full';
