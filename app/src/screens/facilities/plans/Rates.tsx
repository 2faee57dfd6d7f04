import type {PriceBand} from '@douz/domain/contracts/catalogue';
import {useTranslation} from 'react-i18next';
import {FactList} from '../../../components/cards/FactList';
import {useFormat} from '../../../i18n/useFormat';

/** Operators write "no upper limit" as an age that nobody reaches. */
const AGELESS = 99;

export function Rates({bands}: {bands: readonly PriceBand[]}) {
  const {t} = useTranslation();
  const format = useFormat();

  function agesOf({minAge, maxAge}: PriceBand) {
    if (maxAge < AGELESS) {
      return t('plans.agesBetween', {minAge, maxAge});
    }
    return minAge === 0 ? t('plans.allAges') : t('plans.agesFrom', {minAge});
  }

  return (
    <FactList
      facts={[...bands]
        .sort((a, b) => a.minAge - b.minAge)
        .map(band => ({
          label: agesOf(band),
          value: format.amount(band.price),
          money: true,
        }))}
    />
  );
}
