import {ActivityIndicator, Pressable} from 'react-native';
import type {Tone} from '@douz/domain/look/tones';
import {useTheme} from '../../theme/useTheme';
import {useSinglePress} from '../Button/useSinglePress';
import {Caption} from '../Choice/Caption';
import {Chevron} from '../Icon/Chevron';
import type {Glyph} from '../Icon/Icon';
import {IconDisc} from '../Icon/IconDisc';

interface Props {
  glyph: Glyph;
  label: string;
  value?: string;
  tone?: Tone;
  onPress: () => unknown;
}

export function MenuRow({glyph, label, value, tone, onPress}: Props) {
  const {palette} = useTheme();
  const {press, isRunning} = useSinglePress(onPress);
  return (
    <Pressable
      role="button"
      aria-busy={isRunning}
      onPress={press}
      className="menu-row active:opacity-70">
      <IconDisc glyph={glyph} tone={tone} size={40} />
      <Caption label={label} detail={value} />
      {isRunning ? (
        <ActivityIndicator aria-hidden color={palette['ink-hint']} />
      ) : (
        <Chevron />
      )}
    </Pressable>
  );
}
