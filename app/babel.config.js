const {devDependencies} = require('./package.json');

// Told the version, Babel imports its helpers instead of copying them into
// each module.
const runtime = {enableBabelRuntime: devDependencies['@babel/runtime']};

const settings = {
  allowlist: ['DOUZ_SERVER_URL'],
  allowUndefined: false,
  quiet: true,
};

module.exports = {
  presets: [['module:@react-native/babel-preset', runtime], 'nativewind/babel'],
  // zod is written with `export * as`, which the preset leaves alone.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  overrides: [
    {test: './index.js', plugins: [['module:react-native-dotenv', settings]]},
  ],
};
