import {useTranslation} from 'react-i18next';
import {EmptyArt} from '../../assets/empty/EmptyArt';
import {UsageTiles} from '../../components/cards/subscription/UsageTiles';
import {ScrollScreen} from '../../components/Screen/ScrollScreen';
import {EmptyState} from '../../components/State/EmptyState';
import {QueryView} from '../../components/State/QueryView';
import {isPaid} from '../../models/subscriptions';
import type {ScreenProps} from '../../navigation/params';
import {useReload} from '../../utils/hooks/reload';
import {useSubscriptions} from '../../utils/hooks/subscriptions';
import {keys} from '../../utils/query/keys';
import {NextStep} from './components/NextStep';
import {RegistrationFacts} from './components/RegistrationFacts';
import {RegistrationHero} from './components/RegistrationHero';
import {RegistrationHistory} from './components/RegistrationHistory';

export function RegistrationScreen({
  route,
}: Pick<ScreenProps<'Registration' | 'Renew'>, 'route'>) {
  const {t} = useTranslation();
  const query = useSubscriptions();
  const reload = useReload(keys.subscriptions);
  const family = query.data ?? [];
  const subscription = family.find(
    ({id}) => id === route.params.subscriptionId,
  );

  return (
    <ScrollScreen
      title={t('registrations.detailTitle')}
      onRefresh={reload}
      footer={
        subscription && <NextStep subscription={subscription} family={family} />
      }>
      <QueryView query={query}>
        {() =>
          subscription ? (
            <>
              <RegistrationHero subscription={subscription} />
              {isPaid(subscription) && (
                <UsageTiles
                  subscription={subscription}
                  sessions={subscription.sessionsThisMonth}
                />
              )}
              <RegistrationFacts subscription={subscription} />
              <RegistrationHistory subscriptionId={subscription.id} />
            </>
          ) : (
            <EmptyState
              art={<EmptyArt name="week" />}
              title={t('registrations.missing.title')}
              message={t('registrations.missing.message')}
            />
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
