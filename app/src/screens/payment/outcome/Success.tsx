import type {Order} from '@douz/domain/contracts/orders';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button/Button';
import {ResultCard} from '../../../components/cards/ResultCard';
import {useAnnouncement} from '../../../components/Notice/useAnnouncement';
import {ScrollScreen} from '../../../components/Screen/ScrollScreen';
import {useFormat} from '../../../i18n/useFormat';
import {useToday} from '../../../utils/hooks/clock';
import {RefundNotice} from '../RefundNotice';
import {useOrderFacts} from '../useOrderFacts';

export function Success({order}: {order: Order}) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const facts = useOrderFacts(order);
  const {lines, total, receiptId} = order;
  const title = t(
    total === 0 ? 'payment.success.free' : 'payment.success.title',
  );
  useAnnouncement(title);

  // A renewal has no card of its own before its start date.
  const hasStarted = lines.some(line => line.startDate <= today);
  const dates = (edge: 'startDate' | 'endDate') => ({
    label: t(`payment.success.${edge}`),
    value: [...new Set(lines.map(line => format.date(line[edge])))].join('\n'),
  });

  return (
    <ScrollScreen
      title={t('payment.title')}
      footer={
        <>
          <Button
            label={t(
              hasStarted
                ? 'payment.success.cards'
                : 'payment.success.registrations',
            )}
            onPress={() =>
              navigation.navigate(
                'Tabs',
                {screen: hasStarted ? 'Cards' : 'Registrations'},
                {pop: true},
              )
            }
          />
          {receiptId !== null && (
            <Button
              variant="secondary"
              label={t('payment.success.receipt')}
              onPress={() =>
                navigation.navigate('Invoice', {invoiceId: receiptId})
              }
            />
          )}
        </>
      }>
      <RefundNotice order={order} />
      <ResultCard
        outcome="success"
        title={title}
        message={t(
          hasStarted ? 'payment.success.active' : 'payment.success.renewed',
        )}
        amount={format.amount(total)}
        facts={[...facts, dates('startDate'), dates('endDate')]}
      />
    </ScrollScreen>
  );
}
