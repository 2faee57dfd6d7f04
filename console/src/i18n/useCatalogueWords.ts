import type {OpeningHours, PriceBand} from '@douz/domain/contracts/catalogue';
import {capitalised} from '@douz/domain/format/dates';
import {useTranslation} from 'react-i18next';
import {useFormat} from './useFormat';

/** A band that reaches it reads "and over". */
export const OLDEST_AGE = 120;

/** The phrases that several of the catalogue's pages share. */
export function useCatalogueWords() {
  const {t} = useTranslation();
  const format = useFormat();
  const times = (from: string, to: string) => format.ltr(`${from}–${to}`);
  return {
    times,
    day: (weekday: number) => capitalised(format.weekday(weekday)),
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
    rhythm: (count: number) =>
      count === 0
        ? t('catalogue.plans.freeAccess')
        : t('catalogue.plans.weekly', {count}),
    ages: ({minAge, maxAge}: Omit<PriceBand, 'price'>) =>
      t(
        maxAge >= OLDEST_AGE
          ? 'catalogue.bands.andOver'
          : 'catalogue.bands.ages',
        {minAge, maxAge},
      ),
  };
}
