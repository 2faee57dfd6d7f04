import {initialsOf, toneOf} from '@douz/domain/look/portrait';
import {toneStyle} from '../../theme/colours';
import {usePhoto} from '../../utils/hooks/files';

interface Props {
  name: string;
  photoUrl?: string | null;
  size?: number;
}

/** A photo, else initials. The name itself always stands beside it. */
export function Avatar({name, photoUrl, size = 44}: Props) {
  const source = usePhoto(photoUrl);
  return (
    <span
      aria-hidden
      className="grid shrink-0 select-none place-items-center overflow-hidden rounded-full font-semibold leading-none"
      style={{
        ...toneStyle(toneOf(name)),
        width: size,
        height: size,
        fontSize: size * 0.36,
      }}>
      {source ? (
        <img
          alt=""
          src={source}
          className="aspect-square size-full object-cover"
        />
      ) : (
        initialsOf(name)
      )}
    </span>
  );
}
