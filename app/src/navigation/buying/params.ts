export type BuyingParams = {
  Facility: {facilityId: string; promotionId?: string; activityId?: string};
  PromotionFacilities: {promotionId: string};
  Wizard: undefined;
  CardPayment: {orderId: string};
  /** `returned` is set when the payer has just come back from the hosted page. */
  Order: {orderId: string; returned?: boolean};
};
