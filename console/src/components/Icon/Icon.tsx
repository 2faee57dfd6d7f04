import {clsx} from 'clsx';
import type {IconProps} from 'iconsax-reactjs';
import type {ComponentType} from 'react';

export type Glyph = ComponentType<IconProps>;

interface Props extends Pick<IconProps, 'size' | 'variant' | 'className'> {
  glyph: Glyph;
  /** Points the other way in Arabic. */
  mirrored?: boolean;
}

/** Takes the colour of the text around it. */
export function Icon({
  glyph: Shape,
  size = 20,
  variant = 'Bold',
  mirrored,
  className,
}: Props) {
  return (
    <Shape
      aria-hidden
      size={size}
      variant={variant}
      className={clsx('shrink-0', mirrored && 'rtl:-scale-x-100', className)}
    />
  );
}
