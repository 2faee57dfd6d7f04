import type {PropsWithChildren} from 'react';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useLanguage} from '../../i18n/useLanguage';
import {COLUMN_WIDTH, MOTION_MS} from '../../theme/metrics';
import type {Turn} from './PagerBar';

const SLOP = 14;
const TURN_DISTANCE = 72;
/** A flick counts for the distance that it would cover in this many seconds. */
const FLICK_REACH = 0.12;

interface Props extends PropsWithChildren {
  enabled: boolean;
  onTurn: (turn: Turn) => void;
}

/** The page follows the finger, leaves, and its successor comes in from the other side. */
export function SwipeToTurn({enabled, onTurn, children}: Props) {
  const {isRtl} = useLanguage();
  const shift = useSharedValue(0);
  const shifted = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(shift.get()) / COLUMN_WIDTH,
    transform: [{translateX: shift.get()}],
  }));

  const pan = usePanGesture({
    enabled,
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onUpdate: ({translationX}) => {
      'worklet';
      shift.set(translationX);
    },
    onDeactivate: ({translationX, velocityX, canceled}) => {
      'worklet';
      const reach = translationX + velocityX * FLICK_REACH;
      const settle = withTiming(0, {duration: MOTION_MS});
      if (canceled || Math.abs(reach) < TURN_DISTANCE) {
        shift.set(settle);
        return;
      }
      const exit = Math.sign(reach) * COLUMN_WIDTH;
      const goesOn = isRtl ? reach > 0 : reach < 0;
      shift.set(
        withSequence(
          withTiming(exit, {duration: MOTION_MS / 2}, () =>
            scheduleOnRN(onTurn, goesOn ? 1 : -1),
          ),
          withTiming(-exit, {duration: 0}),
          settle,
        ),
      );
    },
  });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={shifted}>{children}</Animated.View>
    </GestureDetector>
  );
}
