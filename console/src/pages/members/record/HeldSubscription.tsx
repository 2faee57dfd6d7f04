import type {MemberRecord} from '@douz/domain/contracts/members';
import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card/Card';
import {PurchaseLine} from '../../../components/Subscription/PurchaseLine';
import {StandingBadge} from '../../../components/Subscription/StandingBadge';
import {useCatalogueWords} from '../../../i18n/useCatalogueWords';
import {useFormat} from '../../../i18n/useFormat';
import {useMe} from '../../../utils/hooks/session';
import {NextSteps} from './NextSteps';
import {SubscriptionMenu} from './SubscriptionMenu';

export function HeldSubscription({
  member,
  subscription,
}: {
  member: MemberRecord;
  subscription: Subscription;
}) {
  const {t} = useTranslation();
  const {amount, ltr, name, number} = useFormat();
  const {days, week} = useCatalogueWords();
  const seesEveryFacility = useMe().role === 'admin';
  const {
    reference,
    startDate,
    endDate,
    slots,
    price,
    facility,
    status,
    sessionsThisMonth,
  } = subscription;
  const facts = [
    {label: t('members.reference'), lines: [ltr(reference)]},
    {label: t('members.period'), lines: [days(startDate, endDate)]},
    {label: t('counter.register.price'), lines: [amount(price)]},
    {label: t('members.slots'), lines: week(slots)},
    {
      label: t('members.sessionsThisMonth'),
      lines: status === 'active' ? [number(sessionsThisMonth)] : [],
    },
    {
      label: t('fields.facility'),
      lines: seesEveryFacility ? [name(facility.names)] : [],
    },
  ];
  return (
    <Card>
      <div className="flex flex-wrap items-center gap-2 [&>:first-child]:me-auto">
        <PurchaseLine {...subscription} />
        <StandingBadge {...subscription} />
        <SubscriptionMenu subscription={subscription} />
      </div>
      <dl className="grid gap-x-6 gap-y-3 sm:grid-cols-[2fr_3fr]">
        {facts
          .filter(({lines}) => lines.length > 0)
          .map(({label, lines}) => (
            <div key={label}>
              <dt className="text-small text-ink-soft">{label}</dt>
              {lines.map(line => (
                <dd key={line} className="font-semibold">
                  {line}
                </dd>
              ))}
            </div>
          ))}
      </dl>
      <NextSteps member={member} subscription={subscription} />
    </Card>
  );
}
