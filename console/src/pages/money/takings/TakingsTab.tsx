import {Wallet2} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {EmptyCard} from '../../../components/State/EmptyCard';
import {QueryView} from '../../../components/State/QueryView';
import {TakingsFigures} from '../../../components/Takings/TakingsFigures';
import {useTakingsReport} from '../../../utils/hooks/money';
import {useWorkplace} from '../../../utils/hooks/workplaces';
import {PeriodPicker} from '../report/PeriodPicker';
import {usePeriod} from '../report/usePeriod';
import {ByDay} from './ByDay';
import {ByFacility} from './ByFacility';
import {ByMethod} from './ByMethod';

export function TakingsTab() {
  const {t} = useTranslation();
  const [period] = usePeriod();
  const takings = useTakingsReport(period);
  const isNetwork = !useWorkplace();
  return (
    <>
      <PeriodPicker />
      <QueryView query={takings}>
        {({total, byDay, byFacility, byTender}) =>
          byTender.length === 0 ? (
            <EmptyCard
              glyph={Wallet2}
              tone="violet"
              title={t('money.takings.empty')}
              message={t('money.tryAnotherPeriod')}
            />
          ) : (
            <>
              <TakingsFigures total={total} />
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
