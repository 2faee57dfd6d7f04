import {samplePlan} from '@douz/dev/sample/plans';
import {facilityIds, venues} from '@douz/dev/sample/venues';
import {found} from '@douz/domain/failures/refusal';

/** A facility's monthly swimming plan. */
function swimmingAt(facilityId: string) {
  const {facility} = found(
    venues.find(each => each.facility.id === facilityId),
  );
  const plan = samplePlan(facilityId);
  const slotAt = (weekday: number, start: string) =>
    found(
      plan.slots.find(slot => slot.weekday === weekday && slot.start === start),
    );
  return {
    facility,
    plan,
    slotAt,
    slots: [slotAt(3, '15:00'), slotAt(6, '10:00')],
  };
}

export type Offer = ReturnType<typeof swimmingAt>;

/** 100 MAD up to 17, then 200 MAD. */
export const pool = swimmingAt(facilityIds.plain);
/** The same, with 10% off. */
export const discountedPool = swimmingAt(facilityIds.discounted);
/** 220 MAD for an adult. It takes the promo code. */
export const complex = swimmingAt(facilityIds.family);

export const slotWithOneSeat = complex.slotAt(6, '16:00');
export const lastSeat: Offer = {
  ...complex,
  slots: [complex.slotAt(3, '15:00'), slotWithOneSeat],
};
