import type {Plan} from '@douz/domain/contracts/catalogue';
import type {Quote, QuoteLine} from '@douz/domain/contracts/orders';
import {capitalised} from '@douz/domain/format/dates';
import {byWeekOrder} from '@douz/domain/rules/slots';
import {useFormat} from '../../../i18n/useFormat';
import {useSubscriptionTexts} from '../../../i18n/useSubscriptionTexts';

/** Dates and slots in words. People renewed together may each have their own. */
export function useSchedule({lines}: Quote, plan?: Plan) {
  const format = useFormat();
  const {hours, period} = useSubscriptionTexts();

  const slotsOf = (line: QuoteLine) =>
    (plan?.slots ?? [])
      .filter(({id}) => line.slotIds.includes(id))
      .sort(byWeekOrder)
      .map(
        slot => `${capitalised(format.weekday(slot.weekday))} ${hours(slot)}`,
      )
      .join('\n');

  function shared(describe: (line: QuoteLine) => string) {
    const [words, ...others] = new Set(lines.map(describe));
    return others.length === 0 ? words : undefined;
  }

  return {
    sharedDates: shared(period),
    sharedSlots: shared(slotsOf),
    particularTo: (line: QuoteLine) =>
      [period, slotsOf]
        .filter(describe => shared(describe) === undefined)
        .map(describe => describe(line)),
  };
}
