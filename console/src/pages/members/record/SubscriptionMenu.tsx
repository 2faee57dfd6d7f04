import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {CloseCircle, Ticket} from 'iconsax-reactjs';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionMenu} from '../../../components/Menu/ActionMenu';
import {useSlipPrinter} from '../../../components/Subscription/useSlipPrinter';
import {useMe} from '../../../utils/hooks/session';
import {CancelSubscriptionDialog} from '../refund/CancelSubscriptionDialog';

export function SubscriptionMenu({subscription}: {subscription: Subscription}) {
  const {t} = useTranslation();
  const printer = useSlipPrinter(subscription);
  const [isCancelling, setCancelling] = useState(false);
  const mayCancel = useMe().role !== 'cashier';
  const {status, accountId, reference} = subscription;
  const wasPaid = status === 'active' || status === 'expired';

  const print = {
    label: t('counter.slip.print'),
    glyph: Ticket,
    onAction: () => printer.print(),
  };
  const cancel = {
    label: t('members.cancel'),
    glyph: CloseCircle,
    destructive: true,
    onAction: () => setCancelling(true),
  };
  const actions = [
    ...(accountId ? [] : [print]),
    ...(mayCancel ? [cancel] : []),
  ];
  return (
    <>
      {wasPaid && actions.length > 0 && (
        <ActionMenu
          label={t('members.actionsFor', {reference})}
          actions={actions}
        />
      )}
      {isCancelling && (
        <CancelSubscriptionDialog
          subscription={subscription}
          onClose={() => setCancelling(false)}
        />
      )}
      {printer.slip}
    </>
  );
}
