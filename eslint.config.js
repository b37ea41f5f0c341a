import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const tests = ['**/__tests__/**', 'test/**', 'playwright.config.ts'];

const barred = (regex, message) => ({ regex, message });
const tooling = barred(
  '(^|/)(dev|test|bench)/',
  'Shipped code never imports dev tooling or tests.',
);
const nodeApis = barred('^node:', 'This code also runs on the phone.');
const fromServer = barred('/server/', 'The phone and the server share only core.');
const fromPhone = barred('/mobile/|^react', 'The phone and the server share only core.');
const deviceLibraries = {
  ...barred(
    '^(@invertase|@notifee|@react-native-(async-storage|clipboard|community))/|^react-native-(contacts|geolocation-service|health|keychain|localize|maps|share)$|/specs/',
    'Only device/ios/index.ts imports a device library; the rest is handed it.',
  ),
  allowTypeImports: true,
};

const importRule = (files, ...patterns) => ({
  files,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

/** Each folder may import only those after it in the list. */
const layered = (root, folders, ...patterns) =>
  folders
    .slice(1)
    .map((folder, index) =>
      importRule(
        [`${root}/${folder}/**`],
        ...patterns,
        barred(
          `^(\\.\\./)+(${folders.slice(0, index + 1).join('|')})(/(?!params)|$)`,
          'Imports go downward only.',
        ),
      ),
    );

// Node has these and Hermes does not, so tests would pass and the phone would throw.
const hermesLacks = {
  globals: ['structuredClone', 'crypto', 'TextDecoder', 'FinalizationRegistry', 'Iterator'],
  methods: ['toSorted', 'groupBy', 'fromAsync', 'formatToParts'],
  intl: ['RelativeTimeFormat', 'PluralRules', 'Segmenter', 'ListFormat', 'DisplayNames'],
  message: 'Hermes, the phone’s engine, does not have this.',
};

const onPhone = [tooling, nodeApis, fromServer];

export default defineConfig(
  globalIgnores(['.cache', '**/dist', '**/build', '**/.build', '**/Pods', 'test-results']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { project: ['server/tsconfig.json', 'mobile/tsconfig.json', 'tsconfig.json'] },
    },
    // Services are closures, so their methods are safe to pass around.
    rules: { '@typescript-eslint/unbound-method': 'off' },
  },
  {
    files: ['mobile/**', 'dev/**'],
    ignores: tests,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['**/*.cjs', 'mobile/*.config.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },

  importRule(['core/src/**'], ...onPhone, fromPhone),
  importRule(['server/src/**'], tooling, fromPhone),
  ...layered(
    'server/src',
    ['routes', 'live', 'jobs', 'middleware', 'queries', 'database'],
    tooling,
    fromPhone,
  ),
  importRule(['mobile/src/**', 'mobile/App.tsx', 'mobile/index.js'], ...onPhone, deviceLibraries),
  ...layered(
    'mobile/src',
    [
      'navigation',
      'screens',
      'components',
      'hooks',
      'context',
      'services',
      'offline',
      'lib',
      'device',
    ],
    ...onPhone,
    deviceLibraries,
  ),
  importRule(['mobile/src/device/ios/index.ts'], ...onPhone),
  {
    files: ['server/src/**'],
    ignores: ['server/src/main.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'process',
          property: 'env',
          message: 'Only an entry point reads the environment.',
        },
        {
          object: 'Date',
          property: 'now',
          message: 'Take the time from the clock that was handed in.',
        },
      ],
    },
  },
  {
    files: ['core/src/**', 'mobile/src/**', 'mobile/App.tsx'],
    rules: {
      'no-restricted-globals': [
        'error',
        '__DEV__',
        ...hermesLacks.globals.map(name => ({ name, message: hermesLacks.message })),
      ],
      'no-restricted-properties': [
        'error',
        ...hermesLacks.methods.map(property => ({ property, message: hermesLacks.message })),
        ...hermesLacks.intl.map(property => ({
          object: 'Intl',
          property,
          message: hermesLacks.message,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name="notation"][value.value="compact"]',
          message: hermesLacks.message,
        },
      ],
    },
  },
);
