import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {useTranslation} from 'react-i18next';
import {Logo} from '../../assets/Logo';
import {useFormat} from '../../i18n/useFormat';
import {TermFacts} from './TermFacts';
import './slip.css';

/** The paper that a member takes home. While it is mounted, it alone is printed. */
export function ReferenceSlip({subscription}: {subscription: Subscription}) {
  const {t} = useTranslation();
  const {name, list} = useFormat();
  const {facility, activity, plan, beneficiaryName, reference} = subscription;
  return (
    <div className="slip mx-auto hidden max-w-sm flex-col gap-4 print:flex">
      <Logo className="h-9 self-start" />
      <p>{list([name(facility.names), name(facility.cityNames)])}</p>
      <div>
        <p className="text-heading">
          <bdi>{beneficiaryName}</bdi>
        </p>
        <p>{list([name(activity.names), name(plan.names)])}</p>
      </div>
      <TermFacts term={subscription} />
      <div className="rounded-2xl border-2 border-ink p-4 text-center">
        <p>{t('members.reference')}</p>
        <p dir="ltr" className="text-figure tracking-wider">
          {reference}
        </p>
      </div>
      <p className="font-normal">{t('counter.slip.howToLink')}</p>
      <p className="font-normal">{t('counter.slip.withoutApp')}</p>
    </div>
  );
}
