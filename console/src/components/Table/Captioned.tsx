import type {ReactNode} from 'react';

/** A name with a smaller line under it. */
export function Captioned({
  title,
  caption,
}: {
  title: ReactNode;
  caption?: ReactNode;
}) {
  return (
    <span className="block min-w-0">
      <span className="block font-semibold">
        <bdi>{title}</bdi>
      </span>
      {caption && (
        <span className="block text-small text-ink-soft">
          <bdi>{caption}</bdi>
        </span>
      )}
    </span>
  );
}
