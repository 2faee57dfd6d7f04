import {usePhoto} from '../../utils/hooks/beneficiaries';
import {Portrait} from './Portrait';

interface Props {
  name: string;
  photoUrl?: string | null;
  size?: number;
}

export function Avatar({name, photoUrl, size = 44}: Props) {
  return <Portrait name={name} uri={usePhoto(photoUrl)} size={size} />;
}
