import {useDeferredValue} from 'react';
import {Glow} from '../../components/Glow/Glow';
import {ScrollScreen} from '../../components/Screen/ScrollScreen';
import {QueryView} from '../../components/State/QueryView';
import {Skeleton} from '../../components/State/Skeleton';
import {useReload} from '../../utils/hooks/reload';
import {useSubscriptions} from '../../utils/hooks/subscriptions';
import {keys} from '../../utils/query/keys';
import {Greeting} from './components/Greeting';
import {NextSessionHero} from './components/NextSessionHero';
import {Overview} from './components/Overview';
import {TopBar} from './components/TopBar';

export function HomeTab() {
  const query = useSubscriptions();
  const reload = useReload(
    keys.subscriptions,
    keys.orders,
    keys.promotions,
    keys.passes,
  );
  // At a gate only "Show card" matters, so the first frame holds nothing below it.
  const showsOverview = useDeferredValue(true, false);

  return (
    <ScrollScreen
      header={<TopBar />}
      backdrop={<Glow hue="lime" corner="top-start" />}
      onRefresh={reload}>
      <Greeting />
      <QueryView query={query} skeleton={<Skeleton height={168} />}>
        {subscriptions => (
          <>
            <NextSessionHero subscriptions={subscriptions} />
            {showsOverview && <Overview subscriptions={subscriptions} />}
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
