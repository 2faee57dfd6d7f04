import {People} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {EmptyCard} from '../../../components/State/EmptyCard';
import {QueryView} from '../../../components/State/QueryView';
import {useVisitsReport} from '../../../utils/hooks/money';
import {PeriodPicker} from '../report/PeriodPicker';
import {usePeriod} from '../report/usePeriod';
import {ByHour} from './ByHour';

export function VisitsTab() {
  const {t} = useTranslation();
  const [period] = usePeriod();
  const visits = useVisitsReport(period);
  return (
    <>
      <PeriodPicker />
      <QueryView query={visits}>
        {report =>
          report.total === 0 ? (
            <EmptyCard
              glyph={People}
              tone="sky"
              title={t('money.visits.empty')}
              message={t('money.tryAnotherPeriod')}
            />
          ) : (
            <ByHour period={period} report={report} />
          )
        }
      </QueryView>
    </>
  );
}
