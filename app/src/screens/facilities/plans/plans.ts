import type {Activity, Plan} from '@douz/domain/contracts/catalogue';
import type {TFunction} from 'i18next';

/** An activity's plans, shortest first; all of them while activities are unknown. */
export function plansFor(plans: readonly Plan[], activity?: Activity): Plan[] {
  return plans
    .filter(plan => !activity || plan.activityId === activity.id)
    .sort(
      (a, b) =>
        a.durationMonths - b.durationMonths || a.slotsPerWeek - b.slotsPerWeek,
    );
}

export function planTerms(plan: Plan, t: TFunction): string {
  const access =
    plan.slotsPerWeek === 0
      ? t('subscription.freeAccess')
      : t('plans.slotsPerWeek', {count: plan.slotsPerWeek});
  return `${t('plans.months', {count: plan.durationMonths})} · ${access}`;
}
