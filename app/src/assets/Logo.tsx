import {patch, pill, placed, tile} from '@douz/domain/look/drawing/shapes';
import {logoMark, wordmark} from '@douz/domain/look/logo';
import {View} from 'react-native';
import {Drawing} from './drawing/Drawing';

const SIDE = logoMark.size;
const WORD_START = SIDE + 8;
const LOCKUP_WIDTH = WORD_START + wordmark.width;

const MARK = [
  tile([0, 0, SIDE, SIDE], logoMark.tileRadius, 'lime'),
  patch(logoMark.arch, 'on-hue'),
  pill(logoMark.arrow, logoMark.arrowWidth, 'lime'),
];

const LOCKUP = [
  ...MARK,
  ...placed(
    `translate(${WORD_START} 0)`,
    pill(wordmark.path, wordmark.strokeWidth, 'ink'),
  ),
];

export function Logo({size = 40}: {size?: number}) {
  return (
    <Drawing
      shapes={MARK}
      viewBox={`0 0 ${SIDE} ${SIDE}`}
      width={size}
      height={size}
    />
  );
}

export function LogoLockup({height = 36}: {height?: number}) {
  return (
    <View accessible role="img" aria-label="Douz">
      <Drawing
        shapes={LOCKUP}
        viewBox={`0 0 ${LOCKUP_WIDTH} ${SIDE}`}
        width={(height * LOCKUP_WIDTH) / SIDE}
        height={height}
      />
    </View>
  );
}
