import {usePhoto} from '../../utils/hooks/files';

interface Props {
  name: string;
  photoUrl?: string | null;
  size?: number;
}

/** A photo, else the name's first letter. The name itself always stands beside it. */
export function Avatar({name, photoUrl, size = 44}: Props) {
  const source = usePhoto(photoUrl);
  return (
    <span
      aria-hidden
      className="grid shrink-0 select-none place-items-center overflow-hidden rounded-full bg-violet-tint font-semibold uppercase leading-none text-violet-ink"
      style={{width: size, height: size, fontSize: size * 0.4}}>
      {source ? (
        <img
          alt=""
          src={source}
          className="aspect-square size-full object-cover"
        />
      ) : (
        [...name][0]
      )}
    </span>
  );
}
