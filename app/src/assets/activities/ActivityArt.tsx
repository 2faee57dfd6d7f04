import type {ActivityIcon} from '@douz/domain/contracts/catalogue';
import {
  HEADER_VIEW_BOX,
  headerShapes,
} from '@douz/domain/look/activities/looks';
import {useMemo} from 'react';
import {View} from 'react-native';
import {Drawing} from '../drawing/Drawing';

export function ActivityArt({icon}: {icon: ActivityIcon}) {
  const shapes = useMemo(() => headerShapes(icon), [icon]);
  return (
    <View className="aspect-[4/3] w-full">
      <Drawing shapes={shapes} viewBox={HEADER_VIEW_BOX} />
    </View>
  );
}
