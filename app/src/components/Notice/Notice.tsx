import InfoCircle from 'iconsax-react-native/dist/esm/InfoCircle';
import {View} from 'react-native';
import {inkOf, tintOf, type Tone} from '@douz/domain/look/tones';
import {useTheme} from '../../theme/useTheme';
import {Button} from '../Button/Button';
import {Icon, type Glyph} from '../Icon/Icon';
import {Text} from '../Text/Text';
import {useAnnouncement} from './useAnnouncement';

interface Props {
  tone?: Tone;
  title?: string;
  message: string;
  glyph?: Glyph;
  action?: {label: string; onPress: () => unknown; disabled?: boolean};
}

export function Notice({
  tone = 'neutral',
  title,
  message,
  glyph = InfoCircle,
  action,
}: Props) {
  const {palette} = useTheme();
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      className="flex-row gap-3 rounded-2xl p-4"
      style={{backgroundColor: palette[tintOf(tone)]}}>
      <Icon glyph={glyph} size={20} colour={inkOf(tone)} />
      <View className="flex-1 gap-1">
        {title ? <Text variant="title">{title}</Text> : null}
        <Text weight={title ? 'regular' : 'medium'}>{message}</Text>
        {action && <Button compact className="mt-2 self-start" {...action} />}
      </View>
    </View>
  );
}
