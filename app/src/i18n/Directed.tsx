import {Platform, View, type ViewProps} from 'react-native';

interface DirectedProps extends Omit<ViewProps, 'style'> {
  direction: 'ltr' | 'rtl';
}

/** Lays its children out one way. Unlike I18nManager, this needs no restart. */
export function Directed({direction, ...view}: DirectedProps) {
  const layout =
    Platform.OS === 'web' ? {dir: direction} : {style: {direction}};
  return <View {...view} {...layout} />;
}
