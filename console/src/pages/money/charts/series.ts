import type {Hue} from '@douz/domain/look/colours';

export interface Series {
  label: string;
  hue: Hue;
}
