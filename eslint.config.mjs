import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

// The directories of src/ from which each one must not import values. Types are exempt.
const forbiddenLayers = {
  views: ['store', 'api', 'services'],
  hooks: ['views', 'components'],
  store: ['views', 'components', 'hooks'],
  api: ['views', 'components', 'hooks', 'store'],
  services: ['views', 'components', 'hooks', 'store'],
  components: ['views', 'hooks', 'store', 'api', 'services'],
  utils: ['views', 'components', 'hooks', 'store', 'api', 'services'],
  locales: ['views', 'components', 'hooks', 'store', 'api', 'services'],
};

const developmentCodePattern = {
  regex: '^(\\.\\./)+(dev|tests)/',
  message: 'src/ must not import dev/ or tests/.',
};

const nativeAdapterPattern = {
  regex: '^\\.(.*/)?native(/|$)',
  message: 'Only entry points import native adapters. Use the injected Services.',
};

const nativeLibraryPattern = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@react-native-community/*',
    '@react-native-documents/picker',
    'react-native-device-info',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-maps',
    'react-native-mmkv-storage',
    'react-native-modal-datetime-picker',
    'react-native-notify-kit',
    'react-native-share',
    'react-native-webview',
  ],
  message: 'Only src/services/native imports this library. Use the injected Services.',
};

const lucideRootPattern = {
  regex: '^lucide-react-native(/icons)?$',
  allowTypeImports: true,
  message: "The index adds 1.9 MB to the bundle. Import 'lucide-react-native/icons/<name>'.",
};

const adapterPatterns = [developmentCodePattern, lucideRootPattern];
const sourcePatterns = [...adapterPatterns, nativeAdapterPattern, nativeLibraryPattern];

const propertiesMissingOnPhone = [
  ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { object: 'Intl', property: 'supportedValuesOf' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'AbortSignal', property: 'timeout' },
  { property: 'formatRange' },
  { property: 'throwIfAborted' },
].map((entry) => ({ ...entry, message: 'Hermes and React Native do not implement it.' }));

function restrictImports(files, patterns) {
  return { files, rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] } };
}

function restrictLayerImports([layer, forbidden]) {
  const layerPattern = {
    regex: `^(\\.\\./)+(${forbidden.join('|')})(/|$)`,
    allowTypeImports: true,
    message: `src/${layer} may import only types from ${forbidden.join(', ')}.`,
  };
  return restrictImports([`src/${layer}/**`], [...sourcePatterns, layerPattern]);
}

export default defineConfig(
  globalIgnores(['.cache', 'android', 'coverage', 'ios', 'server', 'vendor', '**/*.gen.ts']),
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node, parserOptions: { ecmaFeatures: { jsx: true } } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-restricted-properties': ['error', ...propertiesMissingOnPhone],
    },
  },
  restrictImports(['src/**'], sourcePatterns),
  Object.entries(forbiddenLayers).map(restrictLayerImports),
  restrictImports(['src/services/native/**'], adapterPatterns),
);
