import type {PropsWithChildren} from 'react';

/** A row of figures that wraps before any of them would be cut. */
export function Figures({children}: PropsWithChildren) {
  return (
    <div className="flex flex-wrap gap-4 *:flex-1 *:basis-52 sm:*:min-w-fit">
      {children}
    </div>
  );
}
