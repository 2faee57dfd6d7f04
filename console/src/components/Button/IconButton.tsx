import {clsx} from 'clsx';
import {Button, type ButtonProps} from 'react-aria-components';
import {Icon, type Glyph} from '../Icon/Icon';
import {DISC_LOOK} from './looks';

const LOOKS = {
  plain: 'text-ink-soft data-[hovered]:bg-quiet',
  outline: 'border border-outline',
  filled: 'bg-quiet',
};

interface Props extends Omit<ButtonProps, 'className' | 'children'> {
  glyph: Glyph;
  /** Left out only inside a control that names its own buttons. */
  label?: string;
  variant?: keyof typeof LOOKS;
  mirrored?: boolean;
  className?: string;
}

export function IconButton({
  glyph,
  label,
  variant = 'plain',
  mirrored,
  className,
  ...button
}: Props) {
  return (
    <Button
      aria-label={label}
      className={clsx(DISC_LOOK, LOOKS[variant], className)}
      {...button}>
      <Icon glyph={glyph} mirrored={mirrored} />
    </Button>
  );
}
