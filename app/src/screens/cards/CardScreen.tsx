import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyArt} from '../../assets/empty/EmptyArt';
import {Button} from '../../components/Button/Button';
import type {Turn} from '../../components/Pager/PagerBar';
import {SwipeToTurn} from '../../components/Pager/SwipeToTurn';
import {ScrollScreen} from '../../components/Screen/ScrollScreen';
import {EmptyState} from '../../components/State/EmptyState';
import {QueryView} from '../../components/State/QueryView';
import {Skeleton} from '../../components/State/Skeleton';
import type {ScreenProps} from '../../navigation/params';
import {useSubscriptions} from '../../utils/hooks/subscriptions';
import {keys} from '../../utils/query/keys';
import {refresh} from '../../utils/query/refresh';
import {CardFace} from './components/CardFace';
import {FamilyPager} from './components/FamilyPager';
import {useAccessCards} from './useAccessCards';

/** Only one code is ever drawn, so a reader cannot catch a neighbour's in mid-swipe. */
export function CardScreen({navigation, route: {params}}: ScreenProps<'Card'>) {
  const {t} = useTranslation();
  const client = useQueryClient();
  const query = useSubscriptions();
  const cards = useAccessCards(query.data ?? []);
  const index = cards.findIndex(
    each => each.beneficiaryId === params.beneficiaryId,
  );
  const subscriptions = cards[index]?.subscriptions ?? [];
  const shown =
    subscriptions.find(each => each.id === params.subscriptionId) ??
    subscriptions[0];
  const canTurn = shown !== undefined && cards.length > 1;

  // The gate has probably counted a session by the time the card is put away.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        refresh(client, keys.subscriptions),
      ),
    [navigation, client],
  );

  function turn(step: Turn) {
    const next = cards.at((index + step) % cards.length);
    if (next) {
      navigation.replaceParams({beneficiaryId: next.beneficiaryId});
    }
  }

  return (
    <ScrollScreen
      title={t('cards.cardTitle')}
      footer={
        canTurn && (
          <FamilyPager index={index} total={cards.length} onTurn={turn} />
        )
      }>
      <QueryView query={query} skeleton={<Skeleton height={480} count={1} />}>
        {() =>
          shown ? (
            <SwipeToTurn enabled={canTurn} onTurn={turn}>
              <CardFace
                subscriptions={subscriptions}
                shown={shown}
                onSwitch={subscriptionId =>
                  navigation.setParams({subscriptionId})
                }
              />
            </SwipeToTurn>
          ) : (
            <EmptyState
              art={<EmptyArt name="cards" />}
              title={t('cards.gone.title')}
              message={t('cards.gone.message')}>
              <Button
                label={t('cards.seeAll')}
                onPress={() => navigation.popTo('Tabs', {screen: 'Cards'})}
              />
            </EmptyState>
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
