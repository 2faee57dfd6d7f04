import {calendarDateSchema} from '@douz/domain/contracts/values';
import {Moneys} from 'iconsax-reactjs';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card/Card';
import {DateInput} from '../../../components/Field/DateInput';
import {EmptyCard} from '../../../components/State/EmptyCard';
import {QueryView} from '../../../components/State/QueryView';
import {TabIntro} from '../../../components/Tabs/TabIntro';
import {TakingsFigures} from '../../../components/Takings/TakingsFigures';
import {VoucherTable} from '../../../components/Takings/VoucherTable';
import {useFormat} from '../../../i18n/useFormat';
import {useToday} from '../../../utils/hooks/clock';
import {useTill} from '../../../utils/hooks/counter';
import {useMe} from '../../../utils/hooks/session';
import {CashierTable} from './CashierTable';

export function TillTab({facilityId}: {facilityId: string}) {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [typed, setTyped] = useState<string>();
  const {data: date = today} = calendarDateSchema.safeParse(typed);
  const till = useTill({facilityId, date});
  const isOwn = useMe().role === 'cashier';
  return (
    <>
      <TabIntro
        text={t(isOwn ? 'counter.till.own' : 'counter.till.everyone', {
          date: format.date(date, 'withWeekday'),
        })}>
        <DateInput
          hideLabel
          label={t('counter.till.day')}
          value={typed ?? today}
          onChange={setTyped}
          className="w-52"
        />
      </TabIntro>
      <QueryView query={till}>
        {({total, byCashier, vouchers}) =>
          vouchers.length === 0 ? (
            <EmptyCard
              glyph={Moneys}
              tone="violet"
              title={t('counter.till.empty')}
              message={t('counter.till.emptyHint')}
            />
          ) : (
            <>
              <TakingsFigures total={total} />
              {!isOwn && <CashierTable rows={byCashier} />}
              <Card title={t('counter.vouchers.title')}>
                <VoucherTable vouchers={vouchers} />
              </Card>
            </>
          )
        }
      </QueryView>
    </>
  );
}
