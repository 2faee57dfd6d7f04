import {useIsFocused} from '@react-navigation/native';
import CloudCross from 'iconsax-react-native/dist/esm/CloudCross';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useConnection} from '../../store/connection';
import {useOnline, useReconnect} from '../../utils/hooks/connection';
import {Button} from '../Button/Button';
import {Icon} from '../Icon/Icon';
import {Text} from '../Text/Text';

export function OfflineBanner() {
  const {t} = useTranslation();
  const isOnline = useOnline();
  const isFocused = useIsFocused();
  const hasNetwork = useConnection(connection => connection.hasNetwork);
  const reconnect = useReconnect();
  if (isOnline || !isFocused) {
    return null;
  }
  return (
    <View
      role="status"
      aria-live="polite"
      className="mx-5 mb-3 min-h-11 flex-row items-center gap-2 rounded-2xl bg-warning-tint px-4">
      <Icon glyph={CloudCross} size={20} colour="warning-ink" />
      <Text variant="title" colour="warning-ink" className="grow">
        {t('common.offline')}
      </Text>
      {hasNetwork && (
        <Button
          compact
          variant="text"
          className="shrink"
          label={t('common.retry')}
          busy={reconnect.isPending}
          onPress={() => reconnect.mutate()}
        />
      )}
    </View>
  );
}
