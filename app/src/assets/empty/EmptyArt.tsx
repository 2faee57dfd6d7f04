import {Drawing} from '../drawing/Drawing';
import {emptyScenes} from './scenes';

export type EmptyArtName = keyof typeof emptyScenes;

interface Props {
  name: EmptyArtName;
  width?: number;
}

export function EmptyArt({name, width = 200}: Props) {
  return (
    <Drawing
      shapes={emptyScenes[name]}
      viewBox="0 0 200 160"
      width={width}
      height={width * 0.8}
    />
  );
}
