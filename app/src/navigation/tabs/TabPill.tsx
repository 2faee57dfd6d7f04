import {clsx} from 'clsx';
import type {PropsWithChildren} from 'react';
import {Pressable, StyleSheet, useWindowDimensions} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {Text} from '../../components/Text/Text';
import {MOTION_MS, ROOMY_WIDTH} from '../../theme/metrics';

const WIDEST_LABEL = 120;

interface Props extends PropsWithChildren {
  label: string;
  selected: boolean;
  onPress: () => void;
}

/** An icon that widens into an ink pill with its label when it is chosen. */
export function TabPill({label, selected, onPress, children}: Props) {
  // On a narrow phone, the longest label leaves no room for its icon.
  const hasIcon = useWindowDimensions().width >= ROOMY_WIDTH || !selected;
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
        'h-12 min-w-11 shrink grow flex-row items-center justify-center rounded-full active:opacity-70',
        selected ? 'bg-action px-2' : 'bg-transparent px-0',
      )}>
      {hasIcon && children}
      <Animated.View aria-hidden style={[styles.label, widening]}>
        <Text
          variant="small"
          weight="semibold"
          colour="on-action"
          numberOfLines={1}
          allowFontScaling={false}
          className={hasIcon ? 'ms-1.5' : 'ms-0'}>
          {label}
        </Text>
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({label: {flexShrink: 1, overflow: 'hidden'}});
