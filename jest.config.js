// Packages that ship ES modules, Flow or JSX, which Jest must transform.
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  'kysely',
  'uuid',
  'get-port',
  '@exodus/bytes',
];

// Wall-clock rules are tested in the zone of the app's users, daylight saving included.
process.env.TZ = 'Europe/Paris';

/** Unit tests, which sit beside their code and render no screen. */
module.exports = {
  rootDir: __dirname,
  roots: ['src', 'dev'],
  testMatch: ['**/*.test.ts'],
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
  testTimeout: 30_000,
};
