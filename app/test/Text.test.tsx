import {render, screen} from '@testing-library/react-native';
import {Text} from '../src/components/Text/Text';
import {LanguageContext} from '../src/i18n/useLanguage';
import {runOn} from './device/platform';

function draw(language, text) {
  render(
    <LanguageContext value={language}>
      <Text testID="line">{text}</Text>
    </LanguageContext>,
  );
  return screen.getByTestId('line');
}

test('an Arabic name in French has its own face, and the number stays after it', () => {
  const line = draw('fr', 'سارة العلوي · 12 ans');
  expect(line).toHaveStyle({
    fontFamily: 'Poppins-Medium',
    writingDirection: 'ltr',
  });
  expect(line).toHaveTextContent('سارة العلوي\u200e · 12 ans', {exact: false});
  expect(screen.getByText('سارة العلوي')).toHaveStyle({
    fontFamily: 'IBMPlexSansArabic-Medium',
  });
});

test.each([
  ['ar', 'Sara Alaoui', 'ltr'],
  ['ar', 'Sara · 12 سنة', 'rtl'],
  ['fr', 'سارة العلوي', 'rtl'],
])('in %s, "%s" runs %s', (language, text, writingDirection) => {
  expect(draw(language, text)).toHaveStyle({writingDirection});
});

describe('on Android, where the first letter sets the direction', () => {
  runOn('android');

  test.each([
    ['ar', 'Adam وYasmine', '\u200f'],
    ['fr', 'سارة et Adam', '\u200e'],
    ['ar', 'Sara Alaoui', ''],
  ])('in %s, "%s" is marked to run the right way', (language, text, mark) => {
    expect(draw(language, text)).toHaveTextContent(mark + text);
  });
});
