import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {passToShow} from '@douz/domain/rules/passes';
import {SECOND} from '@douz/domain/rules/time';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {EmptyArt} from '../../../assets/empty/EmptyArt';
import {Button} from '../../../components/Button/Button';
import {useAnnouncement} from '../../../components/Notice/useAnnouncement';
import {QrCode} from '../../../components/QrCode/QrCode';
import {Skeleton} from '../../../components/State/Skeleton';
import {Text} from '../../../components/Text/Text';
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
  const {top, bottom} = useSafeAreaInsets();
  const room = Math.min(width, COLUMN_WIDTH) - 2 * (GUTTER + CARD_GAP);
  return Math.min(room, (height - top - bottom) * 0.4);
}

interface Props {
  subscription: Subscription;
}

function ConnectPrompt({
  subscription,
  onRetry,
}: Props & {onRetry: () => unknown}) {
  const {t} = useTranslation();
  const reference = useFormat().ltr(subscription.reference);
  useAnnouncement(t('cards.connect'));
  return (
    <View role="alert" className="items-center gap-2">
      <EmptyArt name="offline" width={130} />
      <Text variant="section" centred>
        {t('cards.connect')}
      </Text>
      <Text colour="ink-soft" centred>
        {t('cards.tellGuard')}
      </Text>
      <Text variant="title" colour="violet-ink" centred>
        {reference}
      </Text>
      <Button
        compact
        variant="outline"
        className="mt-2"
        label={t('common.retry')}
        onPress={onRetry}
      />
    </View>
  );
}

/** The children go right under the code, where a short screen still shows them. */
export function LiveCode({subscription, children}: PropsWithChildren<Props>) {
  const {t} = useTranslation();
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

  const withoutCode =
    isFetching && isOnline ? (
      <Skeleton height={size} count={1} />
    ) : (
      <ConnectPrompt subscription={subscription} onRetry={() => refetch()} />
    );

  return (
    <>
      {pass ? (
        <QrCode
          testID="access-qr"
          value={pass.token}
          maxSize={size}
          label={t('cards.code', {name: subscription.beneficiaryName})}
        />
      ) : (
        withoutCode
      )}
      {children}
      {pass && <CodeTimer passes={passes} now={now} />}
    </>
  );
}
