import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {use} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CARD_GAP} from '../../theme/metrics';

/** The space that keeps content clear of the floating tab bar or the home bar. */
export function useBottomRoom(): number {
  const insets = useSafeAreaInsets();
  return (use(BottomTabBarHeightContext) ?? insets.bottom) + CARD_GAP;
}
