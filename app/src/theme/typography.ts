import type {TextStyle} from 'react-native';

export type Script = 'latin' | 'arabic';
export type Weight = 'regular' | 'medium' | 'semibold' | 'bold';

const FAMILIES = {latin: 'Poppins', arabic: 'IBMPlexSansArabic'};
const FACES = {
  regular: 'Regular',
  medium: 'Medium',
  semibold: 'SemiBold',
  bold: 'Bold',
};

const SCALE = {
  figure: {size: 24, leading: 32, weight: 'bold'},
  heading: {size: 18, leading: 24, weight: 'bold'},
  section: {size: 16, leading: 24, weight: 'bold'},
  title: {size: 14, leading: 20, weight: 'semibold'},
  body: {size: 14, leading: 20, weight: 'medium'},
  small: {size: 12, leading: 16, weight: 'medium'},
} as const;
export type TextVariant = keyof typeof SCALE;

/** Each weight is a family of its own, the one naming that both phones accept. */
export function fontFamilyOf(script: Script, weight: Weight): string {
  return `${FAMILIES[script]}-${FACES[weight]}`;
}

export function weightOf(variant: TextVariant): Weight {
  return SCALE[variant].weight;
}

export function typeStyle(
  variant: TextVariant,
  script: Script,
  weight = weightOf(variant),
): TextStyle {
  const {size, leading} = SCALE[variant];
  // Arabic letters look smaller than Poppins, and reach further up and down.
  const isArabic = script === 'arabic';
  return {
    fontFamily: fontFamilyOf(script, weight),
    fontSize: isArabic ? size + 1 : size,
    lineHeight: isArabic ? leading + 4 : leading,
  };
}
