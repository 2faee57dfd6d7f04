import {useTranslation} from 'react-i18next';
import {Dialog} from '../../../components/Dialog/Dialog';
import {FailureNotice} from '../../../components/State/FailureNotice';
import {Skeleton} from '../../../components/State/Skeleton';
import {unbroken} from '../../../i18n/unbroken';
import {useFormat} from '../../../i18n/useFormat';
import {useRefundOffer} from '../../../utils/hooks/money';
import {RefundDialog} from './RefundDialog';

interface Props {
  subscription: {id: string; reference: string};
  onClose: () => void;
}

export function CancelSubscriptionDialog({subscription, onClose}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {data: offer, error} = useRefundOffer(subscription.id);
  const title = t('money.refund.title', {
    reference: format.ltr(unbroken(subscription.reference)),
  });
  return offer ? (
    <RefundDialog
      title={title}
      subscriptionId={subscription.id}
      offer={offer}
      onClose={onClose}
    />
  ) : (
    <Dialog title={title} onClose={onClose}>
      {error ? <FailureNotice error={error} /> : <Skeleton />}
    </Dialog>
  );
}
