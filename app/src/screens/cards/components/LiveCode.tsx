import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {passToShow} from '@douz/domain/rules/passes';
import {SECOND} from '@douz/domain/rules/time';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {EmptyArt} from '../../../assets/empty/EmptyArt';
import {Button} from '../../../components/Button/Button';
import {QrCode} from '../../../components/QrCode/QrCode';
import {EmptyState} from '../../../components/State/EmptyState';
import {Skeleton} from '../../../components/State/Skeleton';
import {useFormat} from '../../../i18n/useFormat';
import {CARD_GAP, COLUMN_WIDTH, GUTTER} from '../../../theme/metrics';
import {useNow} from '../../../utils/hooks/clock';
import {useOnline} from '../../../utils/hooks/connection';
import {usePasses} from '../../../utils/hooks/passes';
import {useFullBrightness, useOnDisplay} from '../useOnDisplay';
import {CodeTimer} from './CodeTimer';

/** As wide as the card allows, yet whole on a short screen with no scrolling. */
function useCodeSize(): number {
  const {width, height} = useWindowDimensions();
  const room = Math.min(width, COLUMN_WIDTH) - 2 * (GUTTER + CARD_GAP);
  return Math.min(room, height * 0.4);
}

export function LiveCode({subscription}: {subscription: Subscription}) {
  const {t} = useTranslation();
  const format = useFormat();
  const size = useCodeSize();
  const isOnline = useOnline();
  const now = useNow(SECOND);
  const {
    data: batch,
    isFetching,
    refetch,
  } = usePasses({isShown: useOnDisplay()});

  const passes =
    batch?.passes.filter(each => each.subscriptionId === subscription.id) ?? [];
  const pass = passToShow(passes, now);
  useFullBrightness(pass !== undefined);

  if (pass) {
    return (
      <>
        <QrCode
          testID="access-qr"
          value={pass.token}
          maxSize={size}
          label={t('cards.code', {name: subscription.beneficiaryName})}
        />
        <CodeTimer passes={passes} now={now} />
      </>
    );
  }
  if (isFetching && isOnline) {
    return <Skeleton height={size} count={1} />;
  }
  return (
    <View aria-live="polite">
      <EmptyState
        art={<EmptyArt name="offline" width={140} />}
        title={t('cards.connect')}
        message={t('cards.tellGuard', {
          reference: format.ltr(subscription.reference),
        })}>
        <Button
          variant="secondary"
          label={t('common.retry')}
          onPress={() => refetch()}
        />
      </EmptyState>
    </View>
  );
}
