import type {Plan} from '@douz/domain/contracts/catalogue';
import {periodFrom} from '@douz/domain/rules/calendar';
import {bandFor} from '@douz/domain/rules/rates';
import clsx from 'clsx';
import {useWatch} from 'react-hook-form';
import {Icon} from '../../../components/Icon/Icon';
import {Tick} from '../../../components/Icon/marks';
import {useCatalogueWords} from '../../../i18n/useCatalogueWords';
import {useFormat} from '../../../i18n/useFormat';
import {useToday} from '../../../utils/hooks/clock';
import type {RegistrationControl} from './useRegistrationForm';

/** The plan's period and prices, with a tick on the one for the birth date typed. */
export function Rates({
  control,
  plan,
}: {
  control: RegistrationControl;
  plan: Plan;
}) {
  const {amount} = useFormat();
  const {ages, days} = useCatalogueWords();
  const today = useToday();
  const birthDate = useWatch({control, name: 'birthDate'});
  const applied = birthDate && bandFor(plan.priceBands, birthDate, today);
  return (
    <>
      <p className="text-ink-soft">
        {days(today, periodFrom(today, plan.durationMonths).endDate)}
      </p>
      <ul className="flex flex-col gap-2">
        {plan.priceBands.map(band => (
          <li
            key={band.minAge}
            aria-current={band === applied}
            className={clsx(
              'flex items-center gap-2 rounded-2xl border px-4 py-3',
              band === applied
                ? 'border-lime-ink bg-lime-tint'
                : 'border-hairline',
            )}>
            {band === applied && (
              <Icon glyph={Tick} className="text-lime-ink" />
            )}
            {ages(band)}
            <span className="ms-auto shrink-0 font-semibold">
              {amount(band.price)}
            </span>
          </li>
        ))}
      </ul>
    </>
  );
}
