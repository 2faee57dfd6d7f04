import type {Promotion} from '../contracts/catalogue';
import type {Basket} from '../contracts/orders';
import {Refusal} from '../failures/refusal';
import type {CalendarDate} from './calendar';

/** A promotion as the operator knows it, with its code in upper case. */
export type PromotionTerms = Omit<Promotion, 'title' | 'needsCode'> & {
  code: string | null;
};

export type PromotionWish = Pick<Basket, 'promotionId' | 'promoCode'>;

type Validity = Pick<Promotion, 'validFrom' | 'validTo'>;

export function isRunning(promotion: Validity, today: CalendarDate): boolean {
  return promotion.validFrom <= today && today <= promotion.validTo;
}

function appliesAt(
  promotion: Validity & Pick<Promotion, 'facilityIds'>,
  facilityId: string,
  today: CalendarDate,
): boolean {
  return (
    isRunning(promotion, today) && promotion.facilityIds.includes(facilityId)
  );
}

/** The typed code's promotion, else the preselected one, else the best. */
export function choosePromotion(
  promotions: readonly PromotionTerms[],
  wish: PromotionWish,
  facilityId: string,
  today: CalendarDate,
): PromotionTerms | undefined {
  const bestFirst = promotions
    .filter(promotion => appliesAt(promotion, facilityId, today))
    .sort((a, b) => b.percentOff - a.percentOff);

  if (wish.promoCode) {
    const unlocked = bestFirst.find(({code}) => code === wish.promoCode);
    if (!unlocked) {
      throw new Refusal('promo_code_invalid', {field: 'promoCode'});
    }
    return unlocked;
  }
  const automatic = bestFirst.filter(({code}) => code === null);
  return automatic.find(({id}) => id === wish.promotionId) ?? automatic[0];
}
