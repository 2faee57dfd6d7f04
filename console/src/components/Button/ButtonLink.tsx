import type {PropsWithChildren} from 'react';
import {Link} from 'react-router';
import {Icon, type Glyph} from '../Icon/Icon';
import {buttonLook, type ButtonVariant} from './looks';

interface Props extends PropsWithChildren {
  href: string;
  variant?: ButtonVariant;
  glyph?: Glyph;
  className?: string;
}

export function ButtonLink({
  href,
  variant = 'primary',
  glyph,
  className,
  children,
}: Props) {
  return (
    <Link to={href} className={buttonLook(variant, className)}>
      {glyph && <Icon glyph={glyph} />}
      {children}
    </Link>
  );
}
