const ICON_BARREL = {
  name: 'lucide-react-native',
  message:
    "The barrel adds 2 MB to the bundle. Import 'lucide-react-native/icons/<name>'.",
};

const UNTHEMED_TEXT = {
  name: 'react-native',
  importNames: ['Text'],
  message: 'Import Text from src/components, which sets the font and color.',
};

const DEVELOPMENT_CODE = {
  group: ['**/dev/**', '**/e2e/**', '**/test/**'],
  message: 'Release code must not import development code.',
};

const NATIVE_PACKAGES = {
  group: [
    '@invertase/*',
    '@notifee/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@react-native-google-signin/*',
    'react-native-blob-util',
    'react-native-camera-kit',
    'react-native-compressor',
    'react-native-fs',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-pdf',
    'react-native-permissions',
    'react-native-share',
    '**/specs/*',
    '**/services/*',
  ],
  message: 'Only src/services imports native modules. Call useServices().',
};

function restrictImports(paths, patterns = []) {
  return { 'no-restricted-imports': ['error', { paths, patterns }] };
}

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2021: true },
  ignorePatterns: ['build/', 'coverage/', 'server/', 'vendor/'],
  rules: {
    ...restrictImports([ICON_BARREL]),
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    // Theme colors are known only at render time.
    'react-native/no-inline-styles': 'off',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['src/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        ...restrictImports(
          [ICON_BARREL, UNTHEMED_TEXT],
          [DEVELOPMENT_CODE, NATIVE_PACKAGES],
        ),
        'no-restricted-globals': ['error', 'window', 'document', '__DEV__'],
      },
    },
    {
      files: ['index.js', 'src/services/**', 'src/components/Text.jsx'],
      excludedFiles: ['*.test.*', 'dev/**'],
      rules: restrictImports([ICON_BARREL], [DEVELOPMENT_CODE]),
    },
    { files: ['*.test.*', 'test/**'], env: { jest: true, node: true } },
    {
      files: ['dev/**', 'e2e/**', 'scripts/**'],
      env: { browser: true, node: true },
    },
    {
      files: ['*.mjs'],
      parserOptions: { sourceType: 'module', ecmaVersion: 'latest' },
    },
    { files: ['specs/*.js'], parser: 'hermes-eslint' },
  ],
};
