import {I18nManager} from 'react-native';
import {locale} from '../../src/device/native/locale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [{languageTag: 'zgh-MA'}, {languageTag: 'ar-MA'}],
}));

test('the phone’s languages come in its owner’s order', () => {
  expect(locale.preferred()).toEqual(['zgh-MA', 'ar-MA']);
});

test.each([
  ['ar', true],
  ['fr', false],
])(
  '%s sets the direction, whatever the phone’s language',
  (language, isRtl) => {
    const allow = jest.spyOn(I18nManager, 'allowRTL');
    const force = jest.spyOn(I18nManager, 'forceRTL');
    locale.apply(language);
    expect(allow).toHaveBeenCalledWith(isRtl);
    expect(force).toHaveBeenCalledWith(isRtl);
  },
);
