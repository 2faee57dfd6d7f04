import type {Order} from '@douz/domain/contracts/orders';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button/Button';
import {useFormat} from '../../../i18n/useFormat';
import {useToday} from '../../../utils/hooks/clock';
import {Outcome} from './Outcome';

export function Success({order}: {order: Order}) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const {lines, total, receiptId} = order;
  const title = t(
    total === 0 ? 'payment.success.free' : 'payment.success.title',
  );

  // A renewal has no card of its own before its start date.
  const hasStarted = lines.some(line => line.startDate <= today);
  const dates = (edge: 'startDate' | 'endDate') => ({
    label: t(`payment.success.${edge}`),
    value: [...new Set(lines.map(line => format.date(line[edge])))].join('\n'),
  });

  return (
    <Outcome
      order={order}
      outcome="success"
      title={title}
      message={t(
        hasStarted ? 'payment.success.active' : 'payment.success.renewed',
      )}
      facts={[dates('startDate'), dates('endDate')]}>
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
          onPress={() => navigation.navigate('Invoice', {invoiceId: receiptId})}
        />
      )}
    </Outcome>
  );
}
