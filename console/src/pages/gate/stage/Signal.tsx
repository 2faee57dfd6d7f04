import clsx from 'clsx';
import type {PropsWithChildren} from 'react';
import {Icon, type Glyph} from '../../../components/Icon/Icon';

const LOOKS = {
  granted: {ground: 'bg-success text-on-hue', disc: 'bg-on-hue text-success'},
  denied: {ground: 'bg-danger text-on-hue', disc: 'bg-on-hue text-danger'},
  trouble: {ground: 'bg-sun text-on-hue', disc: 'bg-on-hue text-sun'},
  calm: {ground: 'bg-raised', disc: 'bg-violet-tint text-violet-ink'},
};

interface Props extends PropsWithChildren {
  look: keyof typeof LOOKS;
  glyph: Glyph;
  title: string;
  message?: string;
}

/** Fills the stage, in sizes that follow it so as to be read from a few steps away. */
export function Signal({look, glyph, title, message, children}: Props) {
  return (
    <div
      className={clsx(
        'relative flex flex-col items-center justify-center gap-[2.5vh] p-5 text-center [grid-area:1/1]',
        LOOKS[look].ground,
      )}>
      <div className="flex flex-col items-center gap-2">
        <div className="flex flex-wrap items-center justify-center gap-x-4 gap-y-2 text-[clamp(1.75rem,6cqw,4rem)]">
          <span
            className={clsx(
              'grid size-[1.6em] shrink-0 place-items-center rounded-full',
              LOOKS[look].disc,
            )}>
            <Icon glyph={glyph} size="1em" />
          </span>
          <h2 className="font-bold leading-tight">{title}</h2>
        </div>
        {message && (
          <p className="max-w-[36em] text-[clamp(1rem,2.4cqw,1.5rem)] leading-normal">
            {message}
          </p>
        )}
      </div>
      {children}
    </div>
  );
}
