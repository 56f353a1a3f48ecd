const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@op-engineering/op-sqlite',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@react-native-voice/*',
  'react-native-ble-plx',
  'react-native-image-picker',
  'react-native-keyboard-aware-scroll-view',
  'react-native-keychain',
  'react-native-localize',
  'react-native-permissions',
  'react-native-share',
  'react-native-webview',
  'react-native-youtube-iframe',
];

const USER_INTERFACE = [
  'screens',
  'navigation',
  'components',
  'hooks',
  'theme',
];

/** Forbids files to import the given directories of src/, and dev/. */
function restrictImports(
  files,
  { directories = [], allowsReact = false, allowsDeviceLibraries = false },
) {
  const patterns = [
    {
      group: ['dev', ...directories].map(name => `../**/${name}/**`),
      message: 'Imports point one way; see docs/architecture.md.',
    },
  ];
  const paths = ['date-fns', 'date-fns/locale', 'lucide-react-native'].map(
    name => ({
      name,
      allowTypeImports: true,
      message:
        'Import a subpath: the index pulls the whole package into the bundle.',
    }),
  );
  if (!allowsDeviceLibraries) {
    patterns.push({
      group: DEVICE_LIBRARIES,
      message: 'Only src/services/phone imports device libraries.',
    });
  }
  if (!allowsReact) {
    paths.push(
      ...['react', 'react-native'].map(name => ({
        name,
        message: 'This layer also runs without React.',
      })),
    );
  }
  return {
    files,
    excludedFiles: '*.test.*',
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths, patterns },
      ],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android', 'ios', 'server', 'src/api/schema.ts'],
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['*.test.*', '__tests__/**'],
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    // Logs could hold patient data.
    { files: ['src/**'], rules: { 'no-console': 'error' } },
    restrictImports(['App.tsx', './index.js', 'src/**'], { allowsReact: true }),
    restrictImports(['src/{components,hooks}/**'], {
      directories: ['screens'],
      allowsReact: true,
    }),
    restrictImports(['src/{actions,api,runtime,store,sync}/**'], {
      directories: USER_INTERFACE,
    }),
    restrictImports(['src/database/**'], {
      directories: [...USER_INTERFACE, 'actions', 'runtime', 'store', 'sync'],
    }),
    restrictImports(['src/domain/**'], {
      directories: [
        ...USER_INTERFACE,
        'actions',
        'database',
        'runtime',
        'services',
        'store',
        'sync',
      ],
    }),
    restrictImports(['src/services/phone/**'], {
      directories: ['screens'],
      allowsReact: true,
      allowsDeviceLibraries: true,
    }),
  ],
};
