import type {ActivityIcon} from '@douz/domain/contracts/catalogue';
import {
  THUMBNAIL_VIEW_BOX,
  thumbnailShapes,
} from '@douz/domain/look/activities/looks';
import {useMemo} from 'react';
import {View} from 'react-native';
import {Drawing} from '../drawing/Drawing';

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
      <Drawing shapes={shapes} viewBox={THUMBNAIL_VIEW_BOX} />
    </View>
  );
}
