import {ReceiptAdd, ReceiptMinus, Wallet2} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card/Card';
import {Figure} from '../../../components/Card/Figure';
import {Figures} from '../../../components/Card/Figures';
import {EmptyState} from '../../../components/State/EmptyState';
import {QueryView} from '../../../components/State/QueryView';
import {useFormat} from '../../../i18n/useFormat';
import {useTakingsReport} from '../../../utils/hooks/money';
import {useWorkplace} from '../../../utils/hooks/workplaces';
import {PeriodPicker} from '../report/PeriodPicker';
import {usePeriod} from '../report/usePeriod';
import {ByDay} from './ByDay';
import {ByFacility} from './ByFacility';
import {ByMethod} from './ByMethod';

export function TakingsTab() {
  const {t} = useTranslation();
  const {amount, number} = useFormat();
  const [period] = usePeriod();
  const takings = useTakingsReport(period);
  const isNetwork = !useWorkplace();
  return (
    <>
      <PeriodPicker />
      <QueryView query={takings}>
        {({total, byDay, byFacility, byTender}) =>
          byTender.length === 0 ? (
            <Card>
              <EmptyState
                glyph={Wallet2}
                tone="violet"
                title={t('money.takings.empty')}
                message={t('money.tryAnotherPeriod')}
              />
            </Card>
          ) : (
            <>
              <Figures>
                <Figure
                  hero
                  glyph={Wallet2}
                  tone="violet"
                  label={t('money.takings.netTakings')}
                  value={amount(total.net)}
                  detail={t('money.takings.netDetail')}
                />
                <Figure
                  glyph={ReceiptAdd}
                  tone="success"
                  label={t('money.takings.received')}
                  value={amount(total.received)}
                  detail={t('money.takings.receiptCount', {
                    count: total.receipts,
                    number: number(total.receipts),
                  })}
                />
                <Figure
                  glyph={ReceiptMinus}
                  tone="warning"
                  label={t('money.takings.refunded')}
                  value={amount(total.refunded)}
                  detail={t('money.takings.refundedDetail')}
                />
              </Figures>
              <ByDay period={period} rows={byDay} />
              <div className="flex flex-wrap gap-4 *:flex-1 *:basis-96">
                <ByMethod period={period} rows={byTender} />
                {isNetwork && <ByFacility period={period} rows={byFacility} />}
              </div>
            </>
          )
        }
      </QueryView>
    </>
  );
}
