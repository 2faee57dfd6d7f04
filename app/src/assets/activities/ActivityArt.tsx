import type {ActivityIcon} from '@douz/domain/contracts/catalogue';
import {useMemo} from 'react';
import {View} from 'react-native';
import {Drawing} from '../drawing/Drawing';
import {headerShapes} from './looks';

export function ActivityArt({icon}: {icon: ActivityIcon}) {
  const shapes = useMemo(() => headerShapes(icon), [icon]);
  return (
    <View className="aspect-[4/3] w-full">
      <Drawing shapes={shapes} viewBox="0 0 320 240" />
    </View>
  );
}
