import type {
  OpeningHours,
  PriceBand,
  Slot,
} from '@douz/domain/contracts/catalogue';
import {capitalised} from '@douz/domain/format/dates';
import {useTranslation} from 'react-i18next';
import {unbroken} from './unbroken';
import {useFormat} from './useFormat';

/** A band that reaches it reads "and over". */
export const OLDEST_AGE = 120;

type SlotTime = Pick<Slot, 'weekday' | 'start' | 'end'>;

/** Phrases for slots, periods, plans and age bands. */
export function useCatalogueWords() {
  const {t} = useTranslation();
  const format = useFormat();
  const times = (from: string, to: string) =>
    format.ltr(unbroken(`${from}–${to}`));
  const day = (weekday: number) => capitalised(format.weekday(weekday));
  const slot = ({weekday, start, end}: SlotTime) =>
    `${day(weekday)} ${times(start, end)}`;
  const rhythm = (count: number) =>
    count === 0
      ? t('catalogue.plans.freeAccess')
      : t('catalogue.plans.weekly', {count});

  return {
    times,
    day,
    slot,
    rhythm,
    /** A phrase for each slot, or the one that says access is free. */
    week: (slots: readonly SlotTime[]) =>
      slots.length > 0 ? slots.map(slot) : [rhythm(0)],
    days: (from: string, to: string) =>
      from === to
        ? format.date(from, 'long')
        : t('catalogue.fromTo', {
            from: format.date(from, 'numeric'),
            to: format.date(to, 'numeric'),
          }),
    hoursOn: (openingHours: readonly OpeningHours[], weekday: number) =>
      openingHours
        .filter(range => range.weekday === weekday)
        .map(({open, close}) => times(open, close)),
    duration: (count: number) => t('catalogue.plans.months', {count}),
    ages: ({minAge, maxAge}: Omit<PriceBand, 'price'>) =>
      t(
        maxAge >= OLDEST_AGE
          ? 'catalogue.bands.andOver'
          : 'catalogue.bands.ages',
        {minAge, maxAge},
      ),
  };
}
