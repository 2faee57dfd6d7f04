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
  const inMinutes = Math.ceil(left / MINUTE);
  const hours = Math.floor(inMinutes / 60);
  const minutes = inMinutes % 60;
  const oneUnit = hours > 0 ? 'hours' : 'minutes';
  const units = hours > 0 && minutes > 0 ? 'both' : oneUnit;
  const hue = left < URGENT ? 'warning' : 'violet';

  return (
    <View accessible role="timer" className="flex-row items-center gap-3">
      <ProgressRing fraction={left / whole} hue={hue} size={48}>
        <Icon glyph={Timer1} size={20} colour={inkOf(hue)} />
      </ProgressRing>
      <Caption
        label={t(`payment.expiresIn.${units}`, {hours, minutes})}
        detail={t('payment.awaiting.deadline', {
          deadline: format.instant(deadline, zone),
        })}
      />
    </View>
  );
}
