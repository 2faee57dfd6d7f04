import {hues, palettes} from '@douz/domain/look/colours';
import sharp from 'sharp';
import {archSvg, markSvg} from './mark-pictures';

const ICON_PIXELS = 1024;
const LAUNCH_LOGO_POINTS = 96;

const contents = (entries: object) =>
  `${JSON.stringify({...entries, info: {author: 'xcode', version: 1}}, null, 2)}\n`;

const when = (value: 'dark' | 'tinted') => ({
  appearances: [{appearance: 'luminosity', value}],
});

const arch = (colour: string) =>
  sharp(Buffer.from(archSvg(ICON_PIXELS, colour))).png();

const icon = (filename: string) => ({
  filename,
  idiom: 'universal',
  platform: 'ios',
  size: `${ICON_PIXELS}x${ICON_PIXELS}`,
});

function swatch(hex: string) {
  const [red, green, blue] = [1, 3, 5].map(
    at => `0x${hex.slice(at, at + 2).toUpperCase()}`,
  );
  return {
    idiom: 'universal',
    color: {
      'color-space': 'srgb',
      components: {red, green, blue, alpha: '1.000'},
    },
  };
}

/** File contents, by their path in the asset catalogue. */
export const iosIcons = {
  // The App Store refuses a main icon that has an alpha channel.
  'AppIcon.appiconset/light.png': arch(palettes.light['on-hue']).flatten({
    background: hues.lime,
  }),
  'AppIcon.appiconset/dark.png': arch(hues.lime),
  'AppIcon.appiconset/tinted.png': arch('white').flatten(),
  'AppIcon.appiconset/Contents.json': contents({
    images: [
      icon('light.png'),
      {...icon('dark.png'), ...when('dark')},
      {...icon('tinted.png'), ...when('tinted')},
    ],
  }),
  'LaunchLogo.imageset/logo.svg': markSvg(LAUNCH_LOGO_POINTS),
  'LaunchLogo.imageset/Contents.json': contents({
    images: [{filename: 'logo.svg', idiom: 'universal'}],
  }),
  'Page.colorset/Contents.json': contents({
    colors: [
      swatch(palettes.light.page),
      {...swatch(palettes.dark.page), ...when('dark')},
    ],
  }),
};
