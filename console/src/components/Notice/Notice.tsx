import type {Tone} from '@douz/domain/look/tones';
import {clsx} from 'clsx';
import {InfoCircle, TickCircle} from 'iconsax-reactjs';
import type {PropsWithChildren} from 'react';
import {toneStyle} from '../../theme/colours';
import {Icon, type Glyph} from '../Icon/Icon';

interface Props extends PropsWithChildren {
  tone?: Tone;
  title?: string;
  glyph?: Glyph;
  className?: string;
}

// In a long form, a failure may appear far from the button that caused it.
function reveal(element: HTMLElement | null): void {
  element?.scrollIntoView({block: 'nearest'});
}

export function Notice({
  tone = 'sky',
  title,
  glyph,
  className,
  children,
}: Props) {
  const isAlert = tone === 'danger';
  return (
    <div
      ref={isAlert ? reveal : undefined}
      role={isAlert ? 'alert' : 'status'}
      className={clsx('flex gap-3 rounded-2xl p-4', className)}
      style={toneStyle(tone)}>
      <Icon glyph={glyph ?? (tone === 'success' ? TickCircle : InfoCircle)} />
      <div className="min-w-0 flex-1 text-ink">
        {title && <p className="font-semibold">{title}</p>}
        <div className={clsx(title && 'font-normal')}>{children}</div>
      </div>
    </div>
  );
}
