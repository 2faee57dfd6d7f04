import {hues, palettes, type Scheme} from '@douz/domain/look/colours';
import {logoMark} from '@douz/domain/look/logo';
import sharp from 'sharp';
import {archSvg, markSvg, TILE} from './mark-pictures';

const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

// A launcher shows the middle 72 of an adaptive icon's 108 units.
const ADAPTIVE = {side: 108, share: 62 / 108};
const LEGACY_SIDE = 48;

const colours = (scheme: Scheme) => `<resources>
    <color name="page">${palettes[scheme].page}</color>
    <color name="lime">${hues.lime}</color>
    <color name="violet_ink">${palettes[scheme]['violet-ink']}</color>
</resources>
`;

// The system's launch screen is 288 dp square, and the mark takes the middle third.
const launchLogo = `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp" android:height="288dp"
    android:viewportWidth="${3 * logoMark.size}" android:viewportHeight="${3 * logoMark.size}">
    <group android:translateX="${logoMark.size}" android:translateY="${logoMark.size}">
        <path android:fillColor="${hues.lime}" android:pathData="${TILE}" />
        <path android:fillColor="${palettes.light['on-hue']}" android:pathData="${logoMark.arch}" />
        <path android:strokeColor="${hues.lime}" android:strokeWidth="${logoMark.arrowWidth}"
            android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="${logoMark.arrow}" />
    </group>
</vector>
`;

const png = (svg: string) => sharp(Buffer.from(svg)).png();

/** File contents, by their path under `res/`. */
export const androidIcons = {
  'values/colors.xml': colours('light'),
  'values-night/colors.xml': colours('dark'),
  'drawable/launch_logo.xml': launchLogo,
  ...Object.fromEntries(
    Object.entries(DENSITIES).flatMap(([density, scale]) => [
      [`mipmap-${density}/ic_launcher.png`, png(markSvg(LEGACY_SIDE * scale))],
      [
        `mipmap-${density}/ic_launcher_foreground.png`,
        png(
          archSvg(
            ADAPTIVE.side * scale,
            palettes.light['on-hue'],
            ADAPTIVE.share,
          ),
        ),
      ],
    ]),
  ),
};
