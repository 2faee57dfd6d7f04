import type {Ref} from 'react';
import {TextInput, type TextInputProps, type TextStyle} from 'react-native';
import {directionOfText, hasArabic} from '../../i18n/scripts';
import {useLanguage} from '../../i18n/useLanguage';
import {fontFamilyOf} from '../../theme/typography';
import {useTheme} from '../../theme/useTheme';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** For what reads left to right in Arabic too: addresses, numbers, codes. */
  ltr?: boolean;
}

/** The typing area of a box, in the app's type and colours. */
export function BareInput({ltr, ...input}: BareInputProps) {
  const {palette} = useTheme();
  const {direction, isRtl} = useLanguage();
  const typed = input.value ?? '';
  const isArabic = isRtl || hasArabic(typed);
  const style: TextStyle = {
    fontFamily: fontFamilyOf(isArabic ? 'arabic' : 'latin', 'medium'),
    // Unlike a Text, an input's sides do not swap in a right-to-left layout.
    textAlign: isRtl ? 'right' : 'left',
    writingDirection: ltr ? 'ltr' : directionOfText(typed, direction),
  };
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={palette['ink-hint']}
      cursorColor={palette.violet}
      className="min-h-[46px] min-w-0 flex-1 px-4 py-2 text-[14px] text-ink web:outline-none"
      style={style}
      {...input}
    />
  );
}
