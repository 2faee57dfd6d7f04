import type {Plan} from '@douz/domain/contracts/catalogue';
import type {Quote} from '@douz/domain/contracts/orders';
import {useTranslation} from 'react-i18next';
import type {Fact} from '../../../components/cards/FactList';
import {FactsCard} from '../../../components/cards/FactsCard';
import {useFormat} from '../../../i18n/useFormat';
import {useSchedule} from './useSchedule';

export function QuoteCard({quote, plan}: {quote: Quote; plan?: Plan}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {particularTo} = useSchedule(quote, plan);

  const facts: Fact[] = quote.lines.map(line => ({
    label: line.fullName,
    detail: [t('wizard.age', {count: line.age}), ...particularTo(line)].join(
      '\n',
    ),
    value: format.amount(line.listPrice),
  }));
  if (quote.promotion) {
    facts.push({
      label: t('wizard.summary.promotion', {
        percent: quote.promotion.percentOff,
      }),
      detail: format.name(quote.promotion.titles),
      value: `−${format.amount(quote.discount)}`,
      money: true,
    });
  }

  return (
    <FactsCard
      facts={facts}
      total={{
        label: t('wizard.summary.total'),
        value: format.amount(quote.total),
      }}
    />
  );
}
