/** Packages that ship only modules or untranspiled source. */
const NEEDS_BABEL = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  'nanoid',
  'nativewind',
  'p-limit',
  'uuid',
  'yocto-queue',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/support/phoneMocks.tsx'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: `${__dirname}/babel.config.js`,
        caller: { name: 'metro', bundler: 'metro', platform },
        // Metro loads an `import()` itself, and jest cannot.
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!${NEEDS_BABEL.join('|')})`],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/support/noStyles.js',
    '^@/(.*)$': '<rootDir>/$1',
    // Metro takes its source. In the CommonJS build that jest would take, Babel cannot find the worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 300_000 };
