const onNode = [
  'babel-jest',
  {
    configFile: false,
    presets: [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'],
  },
];
const onPhone = ['babel-jest', { configFile: './mobile/babel.config.js' }];

export default {
  globalSetup: './test/support/jestSetup.mjs',
  globalTeardown: './test/support/jestTeardown.mjs',
  testTimeout: 180_000,
  // Tests mostly wait for PostgreSQL, and more of them at once could use up its 100 connections.
  maxWorkers: 3,
  projects: [
    {
      displayName: 'node',
      roots: ['core', 'server', 'dev', 'test'],
      testMatch: ['**/*.test.ts'],
      transform: { '\\.m?[jt]s$': onNode },
      // These ship as ES modules only.
      transformIgnorePatterns: [
        '/node_modules/(?!jose|kdbush|geokdbush|tinyqueue|flatqueue|plist)',
      ],
    },
    {
      displayName: 'mobile',
      preset: '@react-native/jest-preset',
      roots: ['mobile'],
      testMatch: ['**/*.test.ts?(x)'],
      transform: { '\\.m?[jt]sx?$': onPhone },
      transformIgnorePatterns: [
        '/node_modules/(?!.*react-native|@react-navigation|@gorhom|@shopify|jose|uuid|react-error-boundary)',
      ],
      resolver: './test/support/phoneResolver.cjs',
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    },
  ],
};
