import {hash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import MinimizerPlugin from 'minimizer-webpack-plugin';
import webpack, {type Configuration, type RuleSetRule} from 'webpack';
import {ASSETS_PATH} from '../paths';
import {BUNDLE_FOLDER, fromRoot} from './folders';

type Entry = 'in-memory' | 'on-server';
type Mode = 'development' | 'production';

// Published with JSX, or with worklets that Babel must mark.
const UNCOMPILED_PACKAGES = [
  '@gorhom/bottom-sheet',
  'react-native-css-interop',
  'react-native-gesture-handler',
  'react-native-qrcode-svg',
  'react-native-reanimated',
  'react-native-toast-message',
  'react-native-worklets',
];

const scripts = (mode: Mode): RuleSetRule => ({
  test: /\.[jt]sx?$/,
  include: [
    'app',
    'dev',
    'domain',
    ...UNCOMPILED_PACKAGES.map(name => `node_modules/${name}`),
  ].map(fromRoot),
  loader: 'babel-loader',
  options: {
    configFile: false,
    envName: mode,
    // The preset would drop chunk names, and put each module on one line.
    comments: true,
    compact: false,
    sourceType: 'unambiguous',
    presets: [
      [
        'module:@react-native/babel-preset',
        {
          dev: false,
          disableImportExportTransform: true,
          enableBabelRuntime: false,
          unstable_transformProfile: 'hermes-stable',
        },
      ],
      'nativewind/babel',
    ],
  },
});

const tailwind = {config: fromRoot('app/tailwind.config.js')};

const styles: RuleSetRule[] = [
  {test: /\.css$/, use: ['style-loader', 'css-loader']},
  {
    test: fromRoot('app/global.css'),
    loader: 'postcss-loader',
    options: {
      postcssOptions: {config: false, plugins: [['tailwindcss', tailwind]]},
    },
  },
];

export function webpackConfig(entry: Entry, mode: Mode): Configuration {
  return {
    name: entry,
    mode,
    context: fromRoot('dev'),
    entry: {app: `./src/browser/entries/${entry}.ts`},
    output: {
      path: BUNDLE_FOLDER,
      clean: true,
      publicPath: ASSETS_PATH,
      filename: '[name].js',
    },
    cache: {
      type: 'filesystem',
      cacheDirectory: fromRoot('dev/.cache/webpack'),
      // webpack cannot follow the imports of a configuration in TypeScript.
      version: hash('sha1', readFileSync(new URL(import.meta.url))),
    },
    devtool: mode === 'development' && 'eval-cheap-source-map',
    resolve: {
      alias: {'react-native$': 'react-native-web'},
      // Libraries ship `.web.js` builds. Our own sources have no such twins.
      extensions: ['.web.js', '.js', '.ts', '.tsx', '.json'],
    },
    module: {
      rules: [
        {test: /\.js$/, resolve: {fullySpecified: false}},
        {test: /\.png$/, type: 'asset'},
        scripts(mode),
        ...styles,
      ],
    },
    optimization: {
      minimizer: [
        new MinimizerPlugin({test: /\.js$/, minify: MinimizerPlugin.swcMinify}),
      ],
      splitChunks: {
        cacheGroups: {
          libraries: {
            name: 'libraries',
            test: /node_modules/,
            chunks: 'initial',
          },
        },
      },
    },
    plugins: [
      new webpack.DefinePlugin({
        __DEV__: mode === 'development',
        'process.env': JSON.stringify({NODE_ENV: mode}),
      }),
    ],
    performance: false,
    stats: 'errors-warnings',
    infrastructureLogging: {level: 'warn'},
    watchOptions: {aggregateTimeout: 300, ignored: /node_modules|\.cache/},
  };
}
