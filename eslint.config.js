const fs = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', '**/testing.{ts,tsx}'];

function listSubdirectories(directory) {
  return fs
    .readdirSync(path.join(__dirname, directory), { withFileTypes: true })
    .filter((entry) => entry.isDirectory() && entry.name !== 'testing')
    .map((entry) => entry.name);
}

// app > app-root > features > components > lib. Only index.ts imports device.
const layerZones = [
  { target: './src/lib', from: ['./src/components', './src/features', './src/app-root'] },
  { target: './src/components', from: ['./src/features', './src/app-root'] },
  { target: './src/features', from: './src/app-root' },
  { target: './src/device', from: ['./src/features', './src/app-root'] },
  { target: './src', from: './app' },
  {
    target: ['./app', './src/app-root', './src/features', './src/components', './src/lib'],
    from: './src/device',
  },
  {
    target: ['./app', './src', './modules', './index.ts'],
    from: ['./dev', './e2e', './src/testing'],
  },
];

const featureZones = listSubdirectories('src/features').map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'Features meet through routes and lib.',
}));

const roomModuleZones = listSubdirectories('src/features/room').map((roomModule) => ({
  target: `./src/features/room/${roomModule}`,
  from: './src/features/room',
  except: [...new Set([`./${roomModule}`, './presence'])],
  message: 'A room module imports only itself and presence.',
}));

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/*.gen.ts',
    'android/',
    'ios/',
    'dev/public/',
    'dev/.cache/',
    'test-results/',
    'playwright-report/',
  ]),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['app/**', 'src/**', 'modules/**', 'index.ts'].map((glob) => [glob, '**/*.{ts,tsx}']),
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, ...roomModuleZones] },
      ],
    },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/lib/media/**', 'src/lib/adapters/media.ts', 'src/device/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [{ name: 'react-native', importNames: ['Alert'], message: 'Use confirmAction.' }],
          patterns: [{ group: ['livekit-client', '@livekit/*'], message: 'Use @/lib/media.' }],
        },
      ],
    },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/lib/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/#[0-9a-fA-F]{6}\\b|rgba?\\(/]',
          message: 'Colours are defined in src/lib/theme.',
        },
      ],
    },
  },
]);
