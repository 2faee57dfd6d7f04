/** For styles that cannot be classes. These are `px-5`, `gap-4` and `max-w-column`. */
export const GUTTER = 20;
export const CARD_GAP = 16;
export const COLUMN_WIDTH = 450;

/** Under this width, layouts give something up. */
export const ROOMY_WIDTH = 360;

export const MOTION_MS = 250;
