import {Platform, View, type ViewProps} from 'react-native';
import type {Direction} from './scripts';

interface DirectedProps extends Omit<ViewProps, 'style'> {
  direction: Direction;
}

/** Lays its children out one way. Unlike I18nManager, this needs no restart. */
export function Directed({direction, ...view}: DirectedProps) {
  const layout =
    Platform.OS === 'web' ? {dir: direction} : {style: {direction}};
  return <View {...view} {...layout} />;
}
