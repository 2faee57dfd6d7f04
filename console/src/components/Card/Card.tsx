import {clsx} from 'clsx';
import type {PropsWithChildren, ReactNode} from 'react';

interface Props extends PropsWithChildren {
  title?: string;
  actions?: ReactNode;
  className?: string;
}

export function Card({title, actions, className, children}: Props) {
  return (
    <section
      className={clsx(
        'surface flex min-w-0 flex-col gap-4 p-4 sm:p-6',
        className,
      )}>
      {(title || actions) && (
        <div className="flex flex-wrap items-center justify-between gap-x-4 gap-y-2">
          {title && (
            <h2 className="min-w-0 flex-1 basis-40 text-section">{title}</h2>
          )}
          {actions && (
            <div className="flex flex-wrap items-center gap-2">{actions}</div>
          )}
        </div>
      )}
      {children}
    </section>
  );
}
