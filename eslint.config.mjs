import reactNative from '@react-native/eslint-config/flat';
import typescript from 'typescript-eslint';

const WORKSPACES = [
  'domain',
  'app',
  'server',
  'console',
  'dev',
  'e2e',
  'bench',
];
const TESTS = ['*/test/**', 'e2e/**'];

// Metro does not shake out what a barrel brings in: these two add 6 MB.
const BARRELS = ['date-fns', 'iconsax-react-native'].map(name => ({
  name,
  allowTypeImports: true,
  message: 'Import the one module that you need.',
}));

/** Shipped code may import domain/ and no other workspace. */
function importRule(workspace) {
  const others = WORKSPACES.filter(
    name => name !== workspace && name !== 'domain',
  ).join('|');
  const pattern = {
    regex: `^(@douz/(${others})(/|$)|(\\.\\./)+(${others})/(src|test)/)`,
    message: `${workspace}/ may not import this workspace.`,
  };
  return {
    files: [`${workspace}/**`],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', {paths: BARRELS, patterns: [pattern]}],
    },
  };
}

export default [
  {
    ignores: [
      '**/dist/',
      '**/.cache/',
      'app/android/',
      'app/ios/',
      'e2e/test-results/',
    ],
  },
  // The preset's Flow rules predate ESLint 9, and nothing here is Flow.
  ...reactNative.filter(config => !config.plugins?.['ft-flow']),
  {
    settings: {react: {version: '19.2'}, jest: {version: 29}},
    rules: {
      'no-void': ['error', {allowAsStatement: true}],
      // A table column's `cell` is called, never mounted.
      'react/no-unstable-nested-components': [
        'warn',
        {propNamePattern: '{render*,cell}'},
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: Object.assign(
      {},
      ...typescript.configs.recommended.map(config => config.rules),
      {
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          {argsIgnorePattern: '^_', ignoreRestSiblings: true},
        ],
      },
    ),
  },
  ...['domain', 'app', 'server', 'console'].map(importRule),
  {
    files: ['{domain,app,server,console}/src/**', 'app/{App.tsx,index.js}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name=/^(__DEV__|NODE_ENV)$/]',
          message: 'Stand-ins are handed in by an entry point in dev/.',
        },
      ],
    },
  },
];
