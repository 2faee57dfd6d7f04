import {clsx} from 'clsx';
import type {PropsWithChildren} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {Text} from '../../components/Text/Text';
import {MOTION_MS} from '../../theme/metrics';

const WIDEST_LABEL = 120;

interface Props extends PropsWithChildren {
  label: string;
  selected: boolean;
  onPress: () => void;
}

/** An icon that widens into an ink pill with its label when it is chosen. */
export function TabPill({label, selected, onPress, children}: Props) {
  const widening = useAnimatedStyle(() => ({
    maxWidth: withTiming(selected ? WIDEST_LABEL : 0, {duration: MOTION_MS}),
    opacity: selected ? withTiming(1, {duration: MOTION_MS}) : 0,
  }));
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={selected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      className={clsx(
        'h-12 min-w-11 grow flex-row items-center justify-center rounded-full active:opacity-70',
        selected ? 'shrink bg-action px-2' : 'shrink bg-transparent px-0',
      )}>
      {children}
      <Animated.View aria-hidden style={[styles.label, widening]}>
        <Text
          variant="small"
          weight="semibold"
          colour="on-action"
          numberOfLines={1}
          allowFontScaling={false}
          className="ms-1.5">
          {label}
        </Text>
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({label: {flexShrink: 1, overflow: 'hidden'}});
