import type {Order} from '@douz/domain/contracts/orders';
import {HOUR, MINUTE, SECOND} from '@douz/domain/rules/time';
import Timer1 from 'iconsax-react-native/dist/esm/Timer1';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Caption} from '../../../components/Choice/Caption';
import {Icon} from '../../../components/Icon/Icon';
import {ProgressRing} from '../../../components/ProgressRing/ProgressRing';
import {useFormat} from '../../../i18n/useFormat';
import {inkOf} from '@douz/domain/look/tones';
import {useNow, useZone} from '../../../utils/hooks/clock';

const URGENT = 12 * HOUR;

export function TimeLeft({order}: {order: Order}) {
  const {t} = useTranslation();
  const format = useFormat();
  const zone = useZone();
  const deadline = Date.parse(order.expiresAt);
  const whole = deadline - Date.parse(order.createdAt);
  const left = Math.min(whole, deadline - useNow(SECOND));
  const minutes = Math.ceil(left / MINUTE);
  const hue = left < URGENT ? 'warning' : 'violet';

  return (
    <View accessible role="timer" className="flex-row items-center gap-3">
      <ProgressRing fraction={left / whole} hue={hue} size={48}>
        <Icon glyph={Timer1} size={20} colour={inkOf(hue)} />
      </ProgressRing>
      <Caption
        label={t(minutes < 60 ? 'payment.minutesLeft' : 'payment.hoursLeft', {
          hours: Math.floor(minutes / 60),
          minutes:
            minutes < 60 ? minutes : String(minutes % 60).padStart(2, '0'),
        })}
        detail={t('payment.awaiting.deadline', {
          deadline: format.instant(deadline, zone),
        })}
      />
    </View>
  );
}
