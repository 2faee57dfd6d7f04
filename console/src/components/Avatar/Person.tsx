import {Captioned} from '../Table/Captioned';
import {Avatar} from './Avatar';

interface Props {
  name: string;
  caption: string;
  photoUrl?: string | null;
}

export function Person({name, caption, photoUrl}: Props) {
  return (
    <span className="flex min-w-0 items-center gap-3">
      <Avatar name={name} photoUrl={photoUrl} size={40} />
      <Captioned title={name} caption={caption} />
    </span>
  );
}
