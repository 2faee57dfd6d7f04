import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {daysBetween} from '@douz/domain/rules/calendar';
import {hasCard, isEndingSoon} from '@douz/domain/rules/subscriptions';
import {useNavigation} from '@react-navigation/native';
import Calendar from 'iconsax-react-native/dist/esm/Calendar';
import Clock from 'iconsax-react-native/dist/esm/Clock';
import Flash from 'iconsax-react-native/dist/esm/Flash';
import Link21 from 'iconsax-react-native/dist/esm/Link21';
import Timer from 'iconsax-react-native/dist/esm/Timer';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSubscriptionTexts} from '../../../i18n/useSubscriptionTexts';
import {useToday} from '../../../utils/hooks/clock';
import {Chevron} from '../../Icon/Chevron';
import {ProgressRing} from '../../ProgressRing/ProgressRing';
import {Rule} from '../../Surface/Rule';
import {Surface} from '../../Surface/Surface';
import {Text} from '../../Text/Text';
import {ActivityLine} from './ActivityLine';
import {IconLine} from './IconLine';
import {MemberStatus} from './MemberStatus';

interface Props {
  subscription: Subscription;
}

function DaysRing({subscription, urgent}: Props & {urgent: boolean}) {
  const {startDate, endDate, daysRemaining} = subscription;
  return (
    <ProgressRing
      size={44}
      hue={urgent ? 'warning' : 'success'}
      fraction={daysRemaining / daysBetween(startDate, endDate)}>
      <Text
        aria-hidden
        centred
        variant="small"
        weight="bold"
        allowFontScaling={false}>
        {daysRemaining}
      </Text>
    </ProgressRing>
  );
}

/** Opens the registration. */
export const SubscriptionCard = memo(function Summary({subscription}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const texts = useSubscriptionTexts();
  const today = useToday();
  const {id, daysRemaining, sessionsThisMonth, nextSession, source} =
    subscription;
  const isRunning = hasCard(subscription, today);
  const urgent = isEndingSoon(subscription, today);

  return (
    <Surface
      onPress={() => navigation.navigate('Registration', {subscriptionId: id})}>
      <ActivityLine
        purchased={subscription}
        end={
          isRunning ? (
            <DaysRing subscription={subscription} urgent={urgent} />
          ) : (
            <Chevron />
          )
        }
      />
      <Rule />
      <MemberStatus subscription={subscription} />
      <View className="flex-row flex-wrap gap-x-4 gap-y-2">
        {isRunning ? (
          <>
            <IconLine
              glyph={Timer}
              urgent={urgent}
              text={
                daysRemaining === 0
                  ? t('subscription.lastDay')
                  : t('subscription.daysLeft', {count: daysRemaining})
              }
            />
            <IconLine
              glyph={Flash}
              text={t('subscription.sessionCount', {count: sessionsThisMonth})}
            />
          </>
        ) : (
          <IconLine glyph={Calendar} text={texts.period(subscription)} />
        )}
        {nextSession !== null && (
          <IconLine
            glyph={Clock}
            text={t('subscription.nextOn', {when: texts.session(nextSession)})}
          />
        )}
        {source === 'counter_linked' && (
          <IconLine glyph={Link21} text={t(`subscription.source.${source}`)} />
        )}
      </View>
    </Surface>
  );
});
