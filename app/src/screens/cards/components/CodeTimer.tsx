import type {AccessPass} from '@douz/domain/contracts/access';
import {PASS_REFRESH} from '@douz/domain/rules/passes';
import {MINUTE, SECOND, type Instant} from '@douz/domain/rules/time';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ProgressRing} from '../../../components/ProgressRing/ProgressRing';
import {Text} from '../../../components/Text/Text';
import {useOnline} from '../../../utils/hooks/connection';

interface Props {
  passes: AccessPass[];
  now: Instant;
}

/** Counts the seconds to the next code or, offline, the minutes to the last one. */
export function CodeTimer({passes, now}: Props) {
  const {t} = useTranslation();
  const isOnline = useOnline();
  const fetchedAt = Math.min(...passes.map(pass => Date.parse(pass.issuedAt)));
  const lastsUntil = Math.max(
    ...passes.map(pass => Date.parse(pass.expiresAt)),
  );
  const span = isOnline ? PASS_REFRESH : lastsUntil - fetchedAt;
  const left = span - (Math.max(0, now - fetchedAt) % span);
  const count = Math.ceil(left / (isOnline ? SECOND : MINUTE));

  return (
    <View className="flex-row items-center justify-center gap-3">
      <ProgressRing
        size={40}
        fraction={left / span}
        hue={isOnline ? 'violet' : 'warning'}>
        <Text
          aria-hidden
          centred
          variant="small"
          weight="bold"
          allowFontScaling={false}>
          {count}
        </Text>
      </ProgressRing>
      <View accessible className="shrink">
        <Text variant="small" weight="semibold">
          {t('cards.present')}
        </Text>
        <Text variant="small" colour="ink-soft">
          {isOnline ? t('cards.refreshes') : t('cards.offlineFor', {count})}
        </Text>
      </View>
    </View>
  );
}
