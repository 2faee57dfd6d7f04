import type {PropsWithChildren, ReactNode} from 'react';
import {Captioned} from '../../../components/Table/Captioned';

export function Tiles({children}: PropsWithChildren) {
  return (
    <ul className="grid grid-cols-[repeat(auto-fill,minmax(min(16.5rem,100%),1fr))] gap-4">
      {children}
    </ul>
  );
}

interface Props extends PropsWithChildren {
  title: string;
  caption?: string;
  picture?: ReactNode;
  menu?: ReactNode;
}

export function Tile({title, caption, picture, menu, children}: Props) {
  return (
    <li className="surface flex min-w-0 flex-col gap-3 p-4 sm:px-5">
      <div className="flex items-center gap-3">
        {picture}
        <div className="min-w-0 flex-1">
          <Captioned title={title} caption={caption} />
        </div>
        <div className="-me-2 shrink-0">{menu}</div>
      </div>
      {children}
    </li>
  );
}
