// react-pdf lays out left to right only, so these mirror themselves for Arabic.
import type {Language} from '@douz/domain/contracts/values';
import {directionOf} from '@douz/domain/format/language';
import {palettes} from '@douz/domain/look/colours';
import {Text, View, type Styles} from '@react-pdf/renderer';
import {createContext, useContext, type ReactNode} from 'react';

export const DocumentLanguage = createContext<Language>('fr');
export const colours = palettes.light;

type Style = Styles[string];

const useIsRtl = () => directionOf(useContext(DocumentLanguage)) === 'rtl';

export function Row({style, children}: {style?: Style; children: ReactNode}) {
  const flexDirection = useIsRtl() ? 'row-reverse' : 'row';
  return (
    <View wrap={false} style={{flexDirection, ...ROW, ...style}}>
      {children}
    </View>
  );
}

const ROW: Style = {justifyContent: 'space-between', columnGap: 16};
const WRAPPING: Style = {flexWrap: 'wrap'};
const LOOKS = {
  plain: {},
  soft: {color: colours['ink-soft']},
  strong: {fontWeight: 600},
  title: {fontWeight: 600, fontSize: 20},
} satisfies Styles;

const STARTS_IN_ARABIC = /^[^A-Za-z]*[\u0600-\u06ff]/;

interface WordsProps {
  look?: keyof typeof LOOKS;
  /** At the end of the line, as amounts are. */
  atEnd?: boolean;
  children: string;
}

/** Reads in the direction of its own script, and sits on the document's side. */
export function Words({look = 'plain', atEnd = false, children}: WordsProps) {
  const direction = STARTS_IN_ARABIC.test(children) ? 'rtl' : 'ltr';
  const textAlign = useIsRtl() === atEnd ? 'left' : 'right';
  return <Text style={{...LOOKS[look], direction, textAlign}}>{children}</Text>;
}

export function Fact({
  label,
  value,
  strong,
}: {
  label: string;
  value: string;
  strong?: boolean;
}) {
  return (
    <Row style={WRAPPING}>
      <Words look={strong ? 'strong' : 'soft'}>{label}</Words>
      <Words look={strong ? 'strong' : 'plain'} atEnd>
        {value}
      </Words>
    </Row>
  );
}
