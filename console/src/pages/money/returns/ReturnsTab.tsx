import type {StrayPayment} from '@douz/domain/contracts/money';
import {TickCircle} from 'iconsax-reactjs';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card/Card';
import {EmptyCard} from '../../../components/State/EmptyCard';
import {QueryView} from '../../../components/State/QueryView';
import {useStrayPayments} from '../../../utils/hooks/money';
import {ReturnDialog} from './ReturnDialog';
import {StrayTable} from './StrayTable';

export function ReturnsTab() {
  const {t} = useTranslation();
  const strays = useStrayPayments();
  const [returning, setReturning] = useState<StrayPayment>();
  return (
    <>
      <QueryView query={strays}>
        {payments =>
          payments.length === 0 ? (
            <EmptyCard
              glyph={TickCircle}
              tone="success"
              title={t('money.returns.empty.title')}
              message={t('money.returns.empty.message')}
            />
          ) : (
            <Card title={t('money.returns.title')}>
              <p className="-mt-2 max-w-3xl font-normal text-ink-soft">
                {t('money.returns.description')}
              </p>
              <StrayTable payments={payments} onReturn={setReturning} />
            </Card>
          )
        }
      </QueryView>
      {returning && (
        <ReturnDialog
          payment={returning}
          onClose={() => setReturning(undefined)}
        />
      )}
    </>
  );
}
