import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_MS = 800;

interface Props {
  height?: number;
  count?: number;
}

/** Pulsing blocks in the shape of the cards to come. */
export function Skeleton({height = 96, count = 3}: Props) {
  const {t} = useTranslation();
  const opacity = useSharedValue(1);
  const pulsing = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, {duration: PULSE_MS}), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={pulsing}>
      <View className="gap-4">
        {Array.from({length: count}, (_, place) => (
          <View key={place} className="rounded-3xl bg-quiet" style={{height}} />
        ))}
      </View>
    </Animated.View>
  );
}
