import {useTranslation} from 'react-i18next';
import {useFormat} from '../../i18n/useFormat';
import {toneStyle} from '../../theme/colours';

/** Below zero it is what the payer still owes; undefined before an amount is typed. */
export function ChangeDue({change}: {change?: number}) {
  const {t} = useTranslation();
  const {amount} = useFormat();
  const isShort = change !== undefined && change < 0;
  const tone = isShort ? 'warning' : 'lime';
  return (
    <p
      role="status"
      className="flex w-full flex-wrap items-baseline justify-between gap-x-4 rounded-2xl px-4 py-3"
      style={toneStyle(change === undefined ? 'neutral' : tone)}>
      <span className="font-semibold">
        {t(isShort ? 'counter.cash.missing' : 'counter.cash.change')}
      </span>
      <span className="text-figure text-ink">
        {change === undefined ? '–' : amount(Math.abs(change))}
      </span>
    </p>
  );
}
