import {palettes} from '@douz/domain/look/colours';
import {StyleSheet} from 'react-native';

const black = palettes.light['code-ink'];

// Not shadow classes: on Android they become an elevation, which shows through
// a translucent card.
export const shadows = StyleSheet.create({
  card: {boxShadow: `0px 4px 10px ${black}0d`},
  floating: {boxShadow: `0px 8px 24px ${black}1f`},
});
