import type {Fill} from '@douz/domain/contracts/money';
import {percentFilled} from '@douz/domain/rules/fill';
import {ShareBar} from './ShareBar';

const NEARLY_FULL = 85;

export function FillBar({fill}: {fill: Fill}) {
  const percent = percentFilled(fill);
  const whenOpen = percent >= NEARLY_FULL ? 'warning' : 'lime';
  return (
    <ShareBar percent={percent} hue={percent >= 100 ? 'danger' : whenOpen} />
  );
}
