import {useWindowDimensions} from 'react-native';
import {ROOMY_WIDTH} from './metrics';

/** On a small phone or with large text, a row has no room for a column at its end. */
export function useIsCramped(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
