import type {ActivityIcon} from '@douz/domain/contracts/catalogue';
import {
  THUMBNAIL_VIEW_BOX,
  thumbnailShapes,
} from '@douz/domain/look/activities/looks';
import {colourOf} from '../theme/colours';

/** The picture that members see in the app. */
export function ActivityPicture({
  icon,
  size = 48,
}: {
  icon: ActivityIcon;
  size?: number;
}) {
  return (
    <svg
      aria-hidden
      viewBox={THUMBNAIL_VIEW_BOX}
      width={size}
      height={size}
      strokeLinecap="round"
      strokeLinejoin="round"
      className="shrink-0 rounded-[30%]">
      {thumbnailShapes(icon).map(
        ({path, colour, thickness, ...placement}, layer) => (
          <path
            key={layer}
            d={path}
            fill={thickness ? 'none' : colourOf(colour)}
            stroke={thickness ? colourOf(colour) : 'none'}
            strokeWidth={thickness}
            {...placement}
          />
        ),
      )}
    </svg>
  );
}
