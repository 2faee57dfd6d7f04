import type {Order} from '@douz/domain/contracts/orders';
import {groupDigits} from '@douz/domain/text/codes';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../../components/Badge/Badge';
import {DashedRule} from '../../../components/cards/DashedRule';
import {FactsCard} from '../../../components/cards/FactsCard';
import {HeroCard} from '../../../components/cards/HeroCard';
import {HeroFigure} from '../../../components/cards/HeroFigure';
import {QrCode} from '../../../components/QrCode/QrCode';
import {ScrollScreen} from '../../../components/Screen/ScrollScreen';
import {Text} from '../../../components/Text/Text';
import {useFormat} from '../../../i18n/useFormat';
import {CancelOrder} from '../CancelOrder';
import {RefundNotice} from '../RefundNotice';
import {useOrderFacts} from '../useOrderFacts';
import {CodeActions} from './CodeActions';
import {PaymentSites} from './PaymentSites';
import {TimeLeft} from './TimeLeft';

/** The counter's code, or Fatourati's reference. */
export function PaymentCode({order, code}: {order: Order; code: string}) {
  const {t} = useTranslation();
  const format = useFormat();
  const facts = useOrderFacts(order);
  const kind = order.fatourati ? 'fatourati' : 'counter';

  return (
    <ScrollScreen title={t(`payment.${kind}.title`)}>
      <RefundNotice order={order} />
      <HeroCard>
        <View className="flex-row flex-wrap items-start justify-between gap-2">
          <HeroFigure
            label={t('payment.toPay')}
            figure={format.amount(order.total)}
          />
          <Badge tone="warning" label={t('payment.unpaid')} />
        </View>
        {kind === 'counter' && (
          <QrCode
            value={code}
            maxSize={176}
            label={t('payment.counter.qr')}
            testID="payment-qr"
          />
        )}
        <View className="gap-2">
          <Text
            selectable
            centred
            variant="figure"
            maxFontSizeMultiplier={1.3}
            testID="payment-code">
            {format.ltr(groupDigits(code))}
          </Text>
          <Text colour="ink-soft" centred>
            {t(`payment.${kind}.instruction`, {
              facility: format.name(order.facility.names),
            })}
          </Text>
        </View>
        <DashedRule />
        <TimeLeft order={order} />
      </HeroCard>
      <CodeActions {...{order, code, kind}} />
      {order.fatourati && <PaymentSites bill={order.fatourati} />}
      <FactsCard facts={facts} />
      <CancelOrder order={order} />
    </ScrollScreen>
  );
}
