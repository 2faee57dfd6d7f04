import {directionOf} from '@douz/domain/format/language';
import {I18nManager} from 'react-native';
import {getLocales} from 'react-native-localize';
import type {Device} from '../Device';

export const locale: Device['locale'] = {
  preferred: () => getLocales().map(({languageTag}) => languageTag),

  // These hold from the next launch. Until then the root view sets the direction.
  apply(language) {
    const isRtl = directionOf(language) === 'rtl';
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
    // Otherwise `left` would mean one side before that launch and the other after.
    I18nManager.swapLeftAndRightInRTL(false);
  },
};
