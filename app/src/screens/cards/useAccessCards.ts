import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {accessCardsOf} from '../../models/accessCards';
import {useBeneficiaries} from '../../utils/hooks/beneficiaries';
import {useNow, useZone} from '../../utils/hooks/clock';

export function useAccessCards(subscriptions: Subscription[]) {
  const {data: family = []} = useBeneficiaries();
  return accessCardsOf(subscriptions, family, useNow(), useZone());
}
