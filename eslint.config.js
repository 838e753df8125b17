import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';
import { folderImports } from './scripts/folderImports.js';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** A layer may import only from the layers after it. */
const LAYERS = [
  'navigation',
  'features',
  'kits',
  'components',
  'hooks',
  'store',
  'services',
  'constants',
  'lib',
];

const wholePackages = ['date-fns', '@expo/vector-icons'].map((name) => ({
  name,
  message: 'Import the single module: the bundler keeps all that an index exports.',
  allowTypeImports: true,
}));

const ban = (group, message) => ({ group, message });
const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', { paths: wholePackages, patterns }],
});

const layerRules = LAYERS.map((layer, depth) => {
  const above = LAYERS.slice(0, depth).flatMap((name) => [`@/${name}`, `**/../${name}`]);
  const patterns = [ban([...above, '@stock-research/backend'], 'Imports point down the layers only.')];
  if (layer === 'lib') {
    const effects = ['react', 'react-native*', 'expo*', 'zustand', '@tanstack/*', 'i18next'];
    patterns.push(ban(effects, 'lib/ is pure: no React, storage, network or clock.'));
  }
  return { files: [`mobile/src/${layer}/**`], ignores: TESTS, rules: restrictImports(...patterns) };
});

const restrictSyntax = (selector, message) => ({ 'no-restricted-syntax': ['error', { selector, message }] });

export default defineConfig(
  { ignores: ['**/dist/', '**/.cache/', '**/.expo/', '**/test-results/', 'mobile/ios/', 'mobile/android/'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      'no-undef': 'off',
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  { files: ['mobile/src/**'], ignores: TESTS, extends: [reactHooks.configs.flat.recommended] },
  { files: ['mobile/*.js', ...TESTS], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  layerRules,
  {
    files: ['mobile/src/**'],
    ignores: TESTS,
    plugins: { project: { rules: { 'folder-imports': folderImports } } },
    rules: { 'project/folder-imports': 'error' },
  },
  {
    files: ['market/**'],
    rules: restrictImports(ban(['@/*', '@stock-research/backend'], 'market/ depends on no other workspace.')),
  },
  {
    files: ['backend/**'],
    rules: restrictImports(ban(['@/*'], 'The backend shares only market/ with the app.')),
  },
  {
    files: ['mobile/src/{navigation,features,kits,components}/**'],
    ignores: TESTS,
    rules: restrictSyntax('Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]', 'Colours live in constants/.'),
  },
  {
    files: ['mobile/src/lib/**'],
    ignores: TESTS,
    rules: restrictSyntax(
      "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
      'lib/ has no clock: take today as an argument.',
    ),
  },
);
