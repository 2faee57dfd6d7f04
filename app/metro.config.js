const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const dotenv = require('dotenv');
const {withNativeWind} = require('nativewind/metro');
const z = require('zod');

// What react-native-dotenv reads for a release. The environment wins, then the first.
const RELEASE_SETTINGS = [
  '.env.production.local',
  '.env.production',
  '.env.local',
  '.env',
];

function checkReleaseSettings() {
  const settings = {...process.env};
  dotenv.config({path: RELEASE_SETTINGS, processEnv: settings, quiet: true});
  const address = settings.DOUZ_SERVER_URL;
  if (!z.url().startsWith('https://').safeParse(address).success) {
    throw new Error(
      `A release needs the server's https:// address in DOUZ_SERVER_URL, which is ${address || 'not set'}. Set it in the environment or in app/.env.production.`,
    );
  }
}

const defaults = getDefaultConfig(__dirname);

const config = mergeConfig(defaults, {
  // Packages are hoisted to the repository's root, beside domain/.
  watchFolders: [path.dirname(__dirname)],
  transformer: {
    // The first hook that knows a release from a debug bundle.
    getTransformOptions(entries, options, ...rest) {
      if (!options.dev) {
        checkReleaseSettings();
      }
      return defaults.transformer.getTransformOptions(
        entries,
        options,
        ...rest,
      );
    },
  },
});

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
