import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {plusDays} from '@douz/domain/rules/calendar';
import {useTranslation} from 'react-i18next';
import {SubscriptionCard} from '../../../components/cards/subscription/SubscriptionCard';
import {UsageTiles} from '../../../components/cards/subscription/UsageTiles';
import {Section} from '../../../components/Screen/Section';
import {useFormat} from '../../../i18n/useFormat';
import {lapsed} from '../../../models/renewals';
import {
  byUrgency,
  familySessionsThisMonth,
  firstToEnd,
  isActive,
} from '../../../models/subscriptions';
import {useToday} from '../../../utils/hooks/clock';
import {OpenOrders} from '../../payment/OpenOrders';
import {WaysToSubscribe} from '../../registrations/components/WaysToSubscribe';
import {WeekPreview} from '../week/WeekPreview';
import {ClosureNotices} from './ClosureNotices';
import {RenewalBanners} from './RenewalBanners';

const CLOSURE_NOTICE_DAYS = 14;

interface Props {
  subscriptions: Subscription[];
}

function Listed({title, subscriptions}: Props & {title: string}) {
  return (
    subscriptions.length > 0 && (
      <Section title={title}>
        {[...subscriptions].sort(byUrgency).map(each => (
          <SubscriptionCard key={each.id} subscription={each} />
        ))}
      </Section>
    )
  );
}

/** Everything under the hero card. */
export function Overview({subscriptions}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const soonest = firstToEnd(subscriptions);
  const hasLapsed = subscriptions.some(each => each.status === 'expired');
  const isFamily = subscriptions.some(
    each => each.beneficiaryId !== soonest?.beneficiaryId,
  );

  return (
    <>
      <RenewalBanners subscriptions={subscriptions} />
      <OpenOrders />
      <ClosureNotices
        subscriptions={subscriptions}
        period={{
          startDate: today,
          endDate: plusDays(today, CLOSURE_NOTICE_DAYS),
        }}
      />
      {soonest ? (
        <>
          <UsageTiles
            subscription={soonest}
            daysDetail={
              isFamily
                ? soonest.beneficiaryName
                : format.name(soonest.activity.names)
            }
            sessions={familySessionsThisMonth(subscriptions)}
            sessionsDetail={isFamily ? t('home.wholeFamily') : undefined}
          />
          <WeekPreview subscriptions={subscriptions} />
        </>
      ) : (
        <WaysToSubscribe
          art="subscriptions"
          title={t(hasLapsed ? 'home.empty.lapsed' : 'home.empty.title')}
          message={t('home.empty.message')}
        />
      )}
      <Listed
        title={t('home.subscriptions')}
        subscriptions={subscriptions.filter(isActive)}
      />
      <Listed
        title={t('home.renewable')}
        subscriptions={lapsed(subscriptions, today)}
      />
    </>
  );
}
