import type {Tone} from '@douz/domain/look/tones';
import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import type {Glyph} from '../Icon/Icon';
import {IconDisc} from '../Icon/IconDisc';

interface Props {
  label: string;
  value: ReactNode;
  detail?: string;
  glyph: Glyph;
  tone?: Tone;
  /** The page's main figure has a violet rim and wash. */
  hero?: boolean;
}

/** A tile with one number. */
export function Figure({label, value, detail, glyph, tone, hero}: Props) {
  return (
    <div
      className={clsx(
        'surface flex min-w-0 items-center gap-4 p-4 sm:px-5',
        hero &&
          'border-violet bg-gradient-to-bl from-violet-tint to-60% rtl:bg-gradient-to-br',
      )}>
      <IconDisc glyph={glyph} tone={tone} />
      <dl className="min-w-0">
        <dt className="text-small text-ink-soft">{label}</dt>
        <dd className="text-figure">{value}</dd>
        {detail && (
          <dd className="text-small font-normal text-ink-hint">{detail}</dd>
        )}
      </dl>
    </div>
  );
}
