import type {CounterOrder} from '@douz/domain/contracts/counter';
import {groupDigits} from '@douz/domain/text/codes';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/Badge/Badge';
import {Card} from '../../../components/Card/Card';
import {QuoteLines} from '../../../components/Sale/QuoteLines';
import {PurchaseLine} from '../../../components/Subscription/PurchaseLine';
import {useFormat} from '../../../i18n/useFormat';

export function OrderContents({
  order,
  code,
}: {
  order: CounterOrder;
  code: string;
}) {
  const {t} = useTranslation();
  const {ltr} = useFormat();
  return (
    <Card
      title={order.holderName ?? t('counter.collect.deletedAccount')}
      actions={<Badge>{ltr(groupDigits(code))}</Badge>}>
      <PurchaseLine {...order} />
      <hr className="border-hairline" />
      <QuoteLines quote={order} />
    </Card>
  );
}
