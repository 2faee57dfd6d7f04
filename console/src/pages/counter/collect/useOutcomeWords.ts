import type {CounterOrder} from '@douz/domain/contracts/counter';
import {Clock, Danger, ReceiptText} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {Cross, Tick} from '../../../components/Icon/marks';
import {useFormat} from '../../../i18n/useFormat';
import {useZone} from '../../../utils/hooks/clock';
import {useMe} from '../../../utils/hooks/session';

const LOOKS = {
  taken: {glyph: Tick, tone: 'success'},
  takenByColleague: {glyph: Danger, tone: 'danger'},
  alreadyPaid: {glyph: ReceiptText, tone: 'warning'},
  expired: {glyph: Clock, tone: 'danger'},
  cancelled: {glyph: Cross, tone: 'danger'},
} as const;

function outcomeOf(
  {status, collected}: CounterOrder,
  confirmedBy?: string,
): keyof typeof LOOKS {
  if (confirmedBy) {
    return collected?.by.id === confirmedBy ? 'taken' : 'takenByColleague';
  }
  if (status === 'paid') {
    return 'alreadyPaid';
  }
  return status === 'expired' ? 'expired' : 'cancelled';
}

/** For an order that takes no more cash. `isConfirmed` if this cashier has just confirmed it. */
export function useOutcomeWords(order: CounterOrder, isConfirmed: boolean) {
  const {t} = useTranslation();
  const {instant} = useFormat();
  const zone = useZone();
  const me = useMe();
  const outcome = outcomeOf(order, isConfirmed ? me.id : undefined);
  return {
    ...LOOKS[outcome],
    title: t(`counter.collect.${outcome}.title`),
    message: t(`counter.collect.${outcome}.message`, {
      cashier: order.collected?.by.fullName,
      when: instant(order.collected?.at ?? order.expiresAt, zone),
    }),
  };
}
