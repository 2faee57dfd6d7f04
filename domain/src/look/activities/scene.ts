import type {Hue} from '../colours';
import type {Shape} from '../drawing/shapes';

/** Drawn on 320 × 240, with the floor at 208. */
export interface Scene {
  hue: Hue;
  /** Left out of the thumbnail. */
  scenery: Shape[];
  /** Keeps to the middle 210 units, which the thumbnail shows. */
  subject: Shape[];
}
