import {RefreshControl, type ScrollViewProps} from 'react-native';
import {CARD_GAP, GUTTER} from '../../theme/metrics';
import {useTheme} from '../../theme/useTheme';
import {useSinglePress} from '../Button/useSinglePress';
import type {FrameProps} from './Screen';
import {useBottomRoom} from './useBottomRoom';

export interface ScrollingFrameProps extends FrameProps {
  /** Pull to refresh, which spins until the promise settles. */
  onRefresh?: () => unknown;
}

/** What a scrolling page and a list have in common. */
export function useScrolling({footer, onRefresh}: ScrollingFrameProps) {
  const {palette} = useTheme();
  const bottomRoom = useBottomRoom();
  const {press: refresh, isRunning} = useSinglePress(() => onRefresh?.());
  return {
    keyboardShouldPersistTaps: 'handled',
    showsVerticalScrollIndicator: false,
    // A page with no control on it can still be scrolled from a keyboard.
    tabIndex: 0,
    contentContainerStyle: {
      paddingHorizontal: GUTTER,
      paddingTop: 4,
      paddingBottom: footer ? CARD_GAP : bottomRoom,
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRunning}
        onRefresh={refresh}
        tintColor={palette['ink-soft']}
        colors={[palette.ink]}
        progressBackgroundColor={palette.raised}
      />
    ),
  } satisfies ScrollViewProps;
}
