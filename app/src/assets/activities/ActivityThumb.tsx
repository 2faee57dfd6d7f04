import type {ActivityIcon} from '@douz/domain/contracts/catalogue';
import {useMemo} from 'react';
import {View} from 'react-native';
import {Drawing} from '../drawing/Drawing';
import {thumbnailShapes} from './looks';

interface Props {
  icon: ActivityIcon;
  size?: number;
}

export function ActivityThumb({icon, size = 56}: Props) {
  const shapes = useMemo(() => thumbnailShapes(icon), [icon]);
  return (
    <View
      className="overflow-hidden"
      style={{width: size, height: size, borderRadius: size * 0.3}}>
      <Drawing shapes={shapes} viewBox="55 12 210 210" />
    </View>
  );
}
