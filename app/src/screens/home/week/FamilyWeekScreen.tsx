import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {plusDays} from '@douz/domain/rules/calendar';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Glow} from '../../../components/Glow/Glow';
import {PagerBar} from '../../../components/Pager/PagerBar';
import {ScrollScreen} from '../../../components/Screen/ScrollScreen';
import {QueryView} from '../../../components/State/QueryView';
import {Surface} from '../../../components/Surface/Surface';
import {useFormat} from '../../../i18n/useFormat';
import {freeAccessDuring, outingsDuring} from '../../../models/outings';
import {useToday, useZone} from '../../../utils/hooks/clock';
import {useSubscriptions} from '../../../utils/hooks/subscriptions';
import {ClosureNotices} from '../components/ClosureNotices';
import {WeekAgenda} from './WeekAgenda';
import {weekOf} from './weekOf';
import {WeekStrip} from './WeekStrip';

function Weeks({subscriptions}: {subscriptions: Subscription[]}) {
  const {t} = useTranslation();
  const format = useFormat();
  const [weeksAhead, setWeeksAhead] = useState(0);
  const week = weekOf(plusDays(useToday(), 7 * weeksAhead));
  const outings = outingsDuring(subscriptions, week, useZone());

  return (
    <>
      <Surface>
        <PagerBar
          label={[week.startDate, week.endDate]
            .map(day => format.date(day, 'dayAndMonth'))
            .join(' – ')}
          previousLabel={t('week.previous')}
          nextLabel={t('week.next')}
          onTurn={turn => setWeeksAhead(weeks => weeks + turn)}
        />
        <WeekStrip monday={week.startDate} outings={outings} />
      </Surface>
      <ClosureNotices subscriptions={subscriptions} period={week} />
      <WeekAgenda
        outings={outings}
        freeAccess={freeAccessDuring(subscriptions, week)}
      />
    </>
  );
}

export function FamilyWeekScreen() {
  const {t} = useTranslation();
  const query = useSubscriptions();
  return (
    <ScrollScreen
      title={t('week.title')}
      backdrop={<Glow hue="sky" />}
      onRefresh={query.refetch}>
      <QueryView query={query}>
        {subscriptions => <Weeks subscriptions={subscriptions} />}
      </QueryView>
    </ScrollScreen>
  );
}
