import {Children, type ReactNode} from 'react';
import {Text} from 'react-native';
import {ARABIC_RUN, DIRECTION_MARKS, hasArabic} from '../../i18n/scripts';
import {fontFamilyOf, type Weight} from '../../theme/typography';

const OPENS_WITH_NUMBER = /^[^a-z]*\d/i;

/** Poppins has no Arabic, so a name in that script gets its own face. */
export function withArabicRuns(children: ReactNode, weight: Weight): ReactNode {
  const face = {fontFamily: fontFamilyOf('arabic', weight)};
  return Children.map(children, child => {
    if (typeof child !== 'string' || !hasArabic(child)) {
      return child;
    }
    return child.split(ARABIC_RUN).map((run, place) => {
      if (place % 2 === 1) {
        return (
          <Text key={place} style={face}>
            {run}
          </Text>
        );
      }
      // Unmarked, a number after an Arabic name would jump in front of it.
      return place > 0 && OPENS_WITH_NUMBER.test(run)
        ? DIRECTION_MARKS.ltr + run
        : run;
    });
  });
}
