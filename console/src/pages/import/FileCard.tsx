import {DocumentText} from 'iconsax-reactjs';
import type {PropsWithChildren, ReactNode} from 'react';
import {Card} from '../../components/Card/Card';
import {IconDisc} from '../../components/Icon/IconDisc';

export function FileCard({
  name,
  actions,
  children,
}: PropsWithChildren<{name: string; actions?: ReactNode}>) {
  return (
    <Card>
      <div className="flex flex-wrap items-center gap-3">
        <IconDisc glyph={DocumentText} tone="violet" />
        <h2 className="min-w-0 flex-1 basis-48 text-section">
          <bdi>{name}</bdi>
        </h2>
        <div className="flex flex-wrap gap-2 empty:hidden max-sm:w-full max-sm:*:grow">
          {actions}
        </div>
      </div>
      {children}
    </Card>
  );
}
