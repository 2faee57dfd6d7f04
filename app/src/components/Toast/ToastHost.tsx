import InfoCircle from 'iconsax-react-native/dist/esm/InfoCircle';
import TickCircle from 'iconsax-react-native/dist/esm/TickCircle';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import {shadows} from '../../theme/shadows';
import {Icon} from '../Icon/Icon';
import {Text} from '../Text/Text';

const BELOW_HEADER = 68;

function drawToast({type, text1, isVisible}: ToastConfigParams<unknown>) {
  const isError = type === 'error';
  return (
    <View
      aria-hidden={!isVisible}
      className="column items-center px-5"
      style={styles.untouchable}>
      <View
        role="status"
        className="max-w-full flex-row items-center gap-2 rounded-3xl bg-action py-3 pe-5 ps-3"
        style={shadows.floating}>
        <Icon
          glyph={isError ? InfoCircle : TickCircle}
          colour={isError ? 'danger' : 'success'}
        />
        <Text colour="on-action" className="shrink">
          {text1}
        </Text>
      </View>
    </View>
  );
}

const drawings = {success: drawToast, error: drawToast};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={drawings}
      swipeable={false}
      topOffset={insets.top + BELOW_HEADER}
    />
  );
}

const styles = StyleSheet.create({untouchable: {pointerEvents: 'none'}});
