import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {RootParams} from './params';

export const Stack = createNativeStackNavigator<RootParams>();

type RootStack = typeof Stack;

declare module '@react-navigation/native' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RootNavigator extends RootStack {}
}
