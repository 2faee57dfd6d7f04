import {expect, test} from 'vitest';
import {tokenIn} from '../src/utils/scanner/layouts';
import {scanListener} from '../src/utils/scanner/scanListener';
import {scanned} from './keyboards';

const named = key => ({key, code: key});
const CARD = scanned('BGT27', 'us', 'arabic');

function page() {
  const scans = [];
  const listen = scanListener(
    strokes => strokes.length > 3 && scans.push(tokenIn(strokes)) > 0,
  );
  let timeStamp = 0;
  /** Gives the keys that reach whatever has the focus. */
  function press(strokes, {pause = 0, inField = false} = {}) {
    timeStamp += pause;
    return strokes
      .filter(stroke => {
        let reaches = true;
        timeStamp += 5;
        listen(
          {
            ...stroke,
            timeStamp,
            preventDefault() {},
            stopPropagation: () => (reaches = false),
          },
          inField,
        );
        return reaches;
      })
      .map(({key}) => key);
  }
  return {scans, press};
}

test.each(['Enter', 'Tab'])(
  'a scan ending in %s presses nothing, even if it ends twice',
  ending => {
    const {scans, press} = page();
    const withShifts = CARD.flatMap(stroke => [named('Shift'), stroke]);
    const reached = press([
      ...withShifts,
      named(' '),
      named(ending),
      named(ending),
    ]);
    expect(new Set(reached)).toEqual(new Set(['Shift']));
    expect(scans).toEqual(['BGT27']);
  },
);

test('Space, Tab and Enter still work for a person', () => {
  const {press} = page();
  press([...CARD, named('Enter')]);
  const keys = [' ', ' ', 'Tab', 'ArrowDown', 'Enter'];
  expect(press(keys.map(named), {pause: 300})).toEqual(keys);
});

test('keys pressed a while before do not spoil a scan', () => {
  const {scans, press} = page();
  expect(press(scanned('sal', 'us', 'us'), {inField: true})).toEqual([
    ...'sal',
  ]);
  press([...CARD, named('Enter')], {pause: 3000, inField: true});
  expect(scans).toEqual(['BGT27']);
});

test('a name typed in a field is no scan when Enter then presses a button', () => {
  const {scans, press} = page();
  press(scanned('fatima', 'us', 'us'), {inField: true});
  expect(press([named('Enter')])).toEqual(['Enter']);
  expect(scans).toEqual([]);
});
