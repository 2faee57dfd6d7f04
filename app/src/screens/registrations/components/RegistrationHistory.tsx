import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/Notice/Notice';
import {Section} from '../../../components/Screen/Section';
import {Skeleton} from '../../../components/State/Skeleton';
import {Text} from '../../../components/Text/Text';
import {useErrorText} from '../../../utils/hooks/errors';
import {useSubscription} from '../../../utils/hooks/subscriptions';
import {PaymentDocuments} from '../../invoices/components/PaymentDocuments';
import {Visits} from './Visits';

/** Payments and visits, which come apart from the rest and may be missing offline. */
export function RegistrationHistory({
  subscriptionId,
}: {
  subscriptionId: string;
}) {
  const {t} = useTranslation();
  const errorText = useErrorText();
  const {data: record, error, refetch} = useSubscription(subscriptionId);

  if (!record) {
    return error ? (
      <Notice
        title={t('registrations.noHistory')}
        message={errorText(error)}
        action={{label: t('common.retry'), onPress: () => refetch()}}
      />
    ) : (
      <Skeleton count={2} />
    );
  }
  return (
    <>
      <Section title={t('registrations.payments')}>
        {record.payments.map(payment => (
          <PaymentDocuments key={payment.id} documents={[payment]} />
        ))}
        {record.payments.length === 0 && (
          <Text colour="ink-soft">{t('registrations.noPayments')}</Text>
        )}
      </Section>
      <Section title={t('registrations.visits.title')}>
        <Visits visits={record.visits} />
      </Section>
    </>
  );
}
