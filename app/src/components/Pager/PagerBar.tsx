import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {IconButton} from '../Button/IconButton';
import {Backward, Forward} from '../Icon/marks';
import {LiveText} from '../Text/LiveText';

/** -1 goes back and 1 goes on, whichever way the language reads. */
export type Turn = -1 | 1;

interface Props extends PropsWithChildren {
  label: string;
  previousLabel: string;
  nextLabel: string;
  onTurn: (turn: Turn) => void;
}

export function PagerBar({
  label,
  previousLabel,
  nextLabel,
  onTurn,
  children,
}: Props) {
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        mirrored
        variant="filled"
        glyph={Backward}
        label={previousLabel}
        onPress={() => onTurn(-1)}
      />
      <View className="flex-1 gap-1.5">
        <LiveText>{label}</LiveText>
        {children}
      </View>
      <IconButton
        mirrored
        variant="filled"
        glyph={Forward}
        label={nextLabel}
        onPress={() => onTurn(1)}
      />
    </View>
  );
}
