import Danger from 'iconsax-react-native/dist/esm/Danger';
import {View} from 'react-native';
import {IconDisc} from '../../../components/Icon/IconDisc';
import {Text} from '../../../components/Text/Text';

export function Warning({title, message}: {title: string; message: string}) {
  return (
    <View className="max-w-72 items-center gap-2 self-center py-2">
      <IconDisc glyph={Danger} tone="danger" size={64} />
      <Text variant="heading" aria-level={2} centred className="pt-2">
        {title}
      </Text>
      <Text colour="ink-soft" centred>
        {message}
      </Text>
    </View>
  );
}
