declare module '*.css';

// Iconsax ships types for its barrel only.
declare module 'iconsax-react-native/dist/esm/*' {
  import type {Icon} from 'iconsax-react-native';

  const glyph: Icon;
  export default glyph;
}
