import {useTranslation} from 'react-i18next';
import {Glow} from '../../components/Glow/Glow';
import {ScrollScreen} from '../../components/Screen/ScrollScreen';
import {QueryView} from '../../components/State/QueryView';
import {Skeleton} from '../../components/State/Skeleton';
import {useReload} from '../../utils/hooks/reload';
import {useSubscriptions} from '../../utils/hooks/subscriptions';
import {keys} from '../../utils/query/keys';
import {WaysToSubscribe} from '../registrations/components/WaysToSubscribe';
import {CardPreview} from './components/CardPreview';
import {useAccessCards} from './useAccessCards';

export function CardsTab() {
  const {t} = useTranslation();
  const query = useSubscriptions();
  const cards = useAccessCards(query.data ?? []);
  const reload = useReload(keys.subscriptions, keys.beneficiaries, keys.passes);

  return (
    <ScrollScreen
      heading={t('common.tabs.Cards')}
      backdrop={<Glow hue="violet" strength={0.3} />}
      onRefresh={reload}>
      <QueryView query={query} skeleton={<Skeleton height={172} />}>
        {() =>
          cards.length > 0 ? (
            cards.map(card => (
              <CardPreview key={card.beneficiaryId} {...card} />
            ))
          ) : (
            <WaysToSubscribe
              art="cards"
              title={t('cards.empty.title')}
              message={t('cards.empty.message')}
            />
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
