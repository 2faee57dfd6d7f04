import type {ReactNode, Ref} from 'react';
import {Button as AriaButton, type ButtonProps} from 'react-aria-components';
import {Icon, type Glyph} from '../Icon/Icon';
import {buttonLook, type ButtonVariant} from './looks';

interface Props extends Omit<ButtonProps, 'className' | 'children'> {
  variant?: ButtonVariant;
  glyph?: Glyph;
  className?: string;
  children: ReactNode;
  ref?: Ref<HTMLButtonElement>;
}

export function Button({
  variant = 'primary',
  glyph,
  className,
  children,
  isPending,
  onPress,
  ...button
}: Props) {
  // react-aria's own pending state announces the button by id when it ends, and
  // by then most of ours have gone with their dialog.
  return (
    <AriaButton
      aria-disabled={isPending || undefined}
      onPress={isPending ? undefined : onPress}
      className={buttonLook(variant, className)}
      {...button}>
      {isPending ? (
        <span className="size-5 shrink-0 rounded-full border-2 border-current border-e-transparent motion-safe:animate-spin" />
      ) : (
        glyph && <Icon glyph={glyph} />
      )}
      {children}
    </AriaButton>
  );
}
