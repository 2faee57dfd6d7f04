import type {Tone} from '@douz/domain/look/tones';
import type {PropsWithChildren} from 'react';
import type {Glyph} from '../Icon/Icon';
import {IconDisc} from '../Icon/IconDisc';

interface Props extends PropsWithChildren {
  glyph: Glyph;
  tone?: Tone;
  title: string;
  message?: string;
}

export function EmptyState({
  glyph,
  tone = 'lime',
  title,
  message,
  children,
}: Props) {
  return (
    <div className="flex flex-col items-center gap-4 py-10 text-center">
      <IconDisc glyph={glyph} tone={tone} size={72} />
      <div className="max-w-md">
        <p className="text-section">{title}</p>
        {message && <p className="mt-1 font-normal text-ink-soft">{message}</p>}
      </div>
      {children && (
        <div className="flex max-w-full flex-wrap justify-center gap-2 text-start">
          {children}
        </div>
      )}
    </div>
  );
}
