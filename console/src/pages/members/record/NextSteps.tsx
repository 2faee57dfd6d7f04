import type {MemberRecord} from '@douz/domain/contracts/members';
import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {renewalOf} from '@douz/domain/rules/renewal';
import {isCurrent} from '@douz/domain/rules/subscriptions';
import {Moneys, RefreshCircle} from 'iconsax-reactjs';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button/Button';
import {useFormat} from '../../../i18n/useFormat';
import {useGoToCounter} from '../../../navigation/handover';
import {useToday} from '../../../utils/hooks/clock';
import {RegisterAgainButton} from './RegisterAgainButton';
import {RenewalDialog, type OpenRenewal} from './RenewalDialog';

/** What the counter can collect for a subscription: its payment, its renewal or a fresh start. */
export function NextSteps({
  member,
  subscription,
}: {
  member: MemberRecord;
  subscription: Subscription;
}) {
  const {t} = useTranslation();
  const {date} = useFormat();
  const goToCounter = useGoToCounter();
  // Kept apart, since the sale closes the renewal while its dialog is still needed.
  const [renewing, setRenewing] = useState<OpenRenewal>();
  const renewal = renewalOf(subscription, useToday());
  const {status, orderId, planId, successorId, facility} = subscription;
  const paymentCode = orderId && member.paymentCodes[orderId];
  const hasEnded = status === 'expired';
  const isReplaced =
    hasEnded &&
    member.subscriptions.some(
      other => other.planId === planId && isCurrent(other.status),
    );

  return (
    <div className="flex flex-wrap items-center gap-2 border-t border-hairline pt-4 empty:hidden">
      {paymentCode && (
        <Button
          glyph={Moneys}
          onPress={() => goToCounter(facility.id, {paymentCode})}>
          {t('counter.cash.title')}
        </Button>
      )}
      {hasEnded && !isReplaced && !successorId && (
        <RegisterAgainButton member={member} like={subscription} />
      )}
      {renewal.state === 'open' && !isReplaced && (
        <Button
          variant={hasEnded ? 'secondary' : 'primary'}
          glyph={RefreshCircle}
          onPress={() => setRenewing(renewal)}>
          {t('counter.renew.action')}
        </Button>
      )}
      {renewal.state === 'not_yet' && (
        <p className="font-normal text-ink-soft">
          {t('counter.renew.opensOn', {date: date(renewal.opensOn, 'long')})}
        </p>
      )}
      {renewing && (
        <RenewalDialog
          subscription={subscription}
          renewal={renewing}
          onClose={() => setRenewing(undefined)}
        />
      )}
    </div>
  );
}
