import SlidingPanel, {
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
} from '@gorhom/bottom-sheet';
import {useEffect, useRef, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Pressable, StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER, MOTION_MS} from '../../theme/metrics';
import {IconButton} from '../Button/IconButton';
import {Cross} from '../Icon/marks';
import {useHardwareBack} from '../Screen/useHardwareBack';
import {Text} from '../Text/Text';
import {useCoverHost} from './SheetHost';

export interface SheetProps extends PropsWithChildren {
  open: boolean;
  onClose: () => void;
  title: string;
  footer?: ReactNode;
}

// The library's own ground and handle announce themselves in English.
function Ground() {
  return (
    <View className="absolute inset-0 rounded-t-3xl border border-b-0 border-rim bg-sheet" />
  );
}

function Handle() {
  return (
    <View className="my-2.5 h-1 w-10 self-center rounded-full bg-outline" />
  );
}

export function SheetPanel({
  open,
  onClose,
  title,
  footer,
  children,
}: SheetProps) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const panel = useRef<SlidingPanel>(null);
  const timing = useBottomSheetTimingConfigs({duration: MOTION_MS});
  const position = useSharedValue(-1);
  const fading = useAnimatedStyle(() => ({opacity: position.get() + 1}));

  useCoverHost(open);
  useHardwareBack(open, onClose);
  useEffect(() => {
    if (open) {
      Keyboard.dismiss();
      panel.current?.expand();
    } else {
      panel.current?.close();
    }
  }, [open]);

  return (
    <View
      role="dialog"
      aria-modal={open}
      aria-hidden={!open}
      aria-label={title}
      onAccessibilityEscape={onClose}
      className="absolute inset-0"
      style={open ? undefined : styles.untouchable}>
      <Animated.View style={[StyleSheet.absoluteFill, fading]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="flex-1 bg-scrim"
        />
      </Animated.View>
      <View className="column flex-1" style={styles.passThrough}>
        <SlidingPanel
          ref={panel}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableOverDrag={false}
          animatedIndex={position}
          animationConfigs={timing}
          topInset={insets.top + GUTTER}
          backgroundComponent={Ground}
          handleComponent={Handle}
          onClose={() => open && onClose()}>
          <BottomSheetScrollView>
            <View
              className="gap-4 px-5"
              style={{paddingBottom: insets.bottom + GUTTER}}>
              <View className="flex-row items-center gap-3">
                <Text variant="heading" className="flex-1">
                  {title}
                </Text>
                <IconButton
                  glyph={Cross}
                  label={t('common.close')}
                  onPress={onClose}
                />
              </View>
              {children}
              {footer && <View className="gap-2 pt-2">{footer}</View>}
            </View>
          </BottomSheetScrollView>
        </SlidingPanel>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: {pointerEvents: 'none'},
  passThrough: {pointerEvents: 'box-none'},
});
