import type {ComponentProps} from 'react';
import {Card} from '../Card/Card';
import {EmptyState} from './EmptyState';

export function EmptyCard(state: ComponentProps<typeof EmptyState>) {
  return (
    <Card>
      <EmptyState {...state} />
    </Card>
  );
}
