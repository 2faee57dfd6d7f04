import type {Quote} from '@douz/domain/contracts/orders';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../i18n/useFormat';
import {Person} from '../Avatar/Person';
import {Facts} from '../Card/Facts';

/** Who is paid for, at what price, and what it comes to. */
export function QuoteLines({quote}: {quote: Quote}) {
  const {t} = useTranslation();
  const {amount, name, list} = useFormat();
  const {lines, promotion, discount, total} = quote;
  return (
    <div className="flex flex-col gap-4">
      <ul className="flex flex-col gap-3">
        {lines.map(
          ({beneficiaryId, fullName, age, renewedFromId, listPrice}) => (
            <li key={beneficiaryId} className="flex items-center gap-3">
              <Person
                name={fullName}
                caption={list([
                  t('members.age', {count: age}),
                  ...(renewedFromId ? [t('counter.sale.renewal')] : []),
                ])}
              />
              <span className="ms-auto shrink-0 font-semibold">
                {amount(listPrice)}
              </span>
            </li>
          ),
        )}
      </ul>
      {promotion && (
        <Facts
          facts={[
            {
              label: name(promotion.titles),
              value: (
                <span className="text-mauve-ink">
                  {t('counter.sale.discount', {amount: amount(discount)})}
                </span>
              ),
            },
          ]}
        />
      )}
      <p className="flex flex-wrap items-baseline justify-between gap-x-4 border-t border-dashed border-outline pt-4">
        <span className="text-section">{t('counter.sale.total')}</span>
        <span className="text-figure text-violet-ink">{amount(total)}</span>
      </p>
    </div>
  );
}
