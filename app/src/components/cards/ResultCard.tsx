import {clsx} from 'clsx';
import Clock from 'iconsax-react-native/dist/esm/Clock';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Glow} from '../Glow/Glow';
import {Icon} from '../Icon/Icon';
import {Cross, Tick} from '../Icon/marks';
import {Surface} from '../Surface/Surface';
import {Text} from '../Text/Text';
import {DashedRule} from './DashedRule';
import {FactList, type Fact} from './FactList';

const LOOKS = {
  success: {
    glyph: Tick,
    hue: 'success',
    halo: 'bg-success-tint',
    disc: 'bg-success',
  },
  failure: {
    glyph: Cross,
    hue: 'danger',
    halo: 'bg-danger-tint',
    disc: 'bg-danger',
  },
  pending: {
    glyph: Clock,
    hue: 'warning',
    halo: 'bg-warning-tint',
    disc: 'bg-warning',
  },
} as const;

interface Props {
  outcome: keyof typeof LOOKS;
  title: string;
  message?: string;
  amount?: string;
  facts?: readonly Fact[];
  children?: ReactNode;
}

export function ResultCard({
  outcome,
  title,
  message,
  amount,
  facts,
  children,
}: Props) {
  const {glyph, hue, halo, disc} = LOOKS[outcome];
  return (
    <View className="pt-10">
      <Surface>
        <View className="absolute inset-0 overflow-hidden rounded-3xl">
          <Glow hue={hue} corner="top" size={380} strength={0.3} />
        </View>
        <View aria-live="polite" className="gap-2 pb-1 pt-9">
          <Text variant="heading" centred>
            {title}
          </Text>
          {message !== undefined && (
            <Text colour="ink-soft" centred>
              {message}
            </Text>
          )}
          {amount !== undefined && (
            <Text variant="figure" centred>
              {amount}
            </Text>
          )}
        </View>
        {facts && (
          <>
            <DashedRule />
            <FactList facts={facts} />
          </>
        )}
        {children}
      </Surface>
      <View
        className={clsx('absolute top-0 self-center rounded-full p-3', halo)}>
        <View className={clsx('rounded-full p-3.5', disc)}>
          <Icon glyph={glyph} size={28} colour="on-hue" />
        </View>
      </View>
    </View>
  );
}
