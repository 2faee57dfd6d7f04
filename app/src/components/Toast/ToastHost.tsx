import InfoCircle from 'iconsax-react-native/dist/esm/InfoCircle';
import TickCircle from 'iconsax-react-native/dist/esm/TickCircle';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import {shadows} from '../../theme/shadows';
import {Icon} from '../Icon/Icon';
import {Text} from '../Text/Text';

function drawToast({type, text1, isVisible}: ToastConfigParams<unknown>) {
  const isError = type === 'error';
  // It is narrow enough to leave a header's back button within reach.
  return (
    <View
      role="status"
      aria-hidden={!isVisible}
      className="max-w-[64%] flex-row items-center gap-2 rounded-3xl border border-hairline bg-raised px-4 py-3"
      style={isVisible ? shadows.floating : undefined}>
      <Icon
        glyph={isError ? InfoCircle : TickCircle}
        colour={isError ? 'danger-ink' : 'success-ink'}
      />
      <Text className="shrink">{text1}</Text>
    </View>
  );
}

const drawings = {success: drawToast, error: drawToast};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={drawings} topOffset={insets.top + 8} />;
}
