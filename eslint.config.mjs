import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '*/test/**', 'e2e/**'];

/** Each subdirectory of these is an area. Other code imports an area only through its `index.ts`. */
const AREA_ROOTS = ['app/src/features', 'core/src/services', 'core/src/domain'];
const AREA_DIRECTORIES = AREA_ROOTS.flatMap((root) =>
  readdirSync(new URL(root, import.meta.url), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => `${root}/${entry.name}`),
);

/** The directories of `app/src`, lowest first. Each imports only those before it. */
const APP_LAYERS = ['theme', 'i18n', 'platform', 'navigation', 'hooks', 'components', 'features', 'shell'];

const TOOLING = { regex: '(^|/)(dev|test)/', message: 'Product code gets stand-ins from its entry point.' };
const NODE = {
  regex: '^node:|^@retail/core/node|\\./node(/|$)',
  allowTypeImports: true,
  message: 'This code runs on the phone.',
};
const REACT = { regex: '^@?react', message: 'Only the app depends on React and native modules.' };
const CORE = { regex: '^@retail/core|/core/src', message: 'Code that the server shares with core belongs in common.' };
const SQL = {
  regex: '^(kysely|rxdb|big\\.js|@retail/core/database)',
  allowTypeImports: true,
  message: 'Screens use services and domain functions.',
};
const OUTSIDE_MODEL = {
  regex: '^(?!\\./\\w+$|es-toolkit$)',
  message: 'The model checks the product, so it imports only its own files and es-toolkit.',
};
const NATIVE_ADAPTERS = { regex: '\\./native/', message: 'Use the adapter from usePlatform().' };

function forbidLayers(...layers) {
  return {
    regex: `^(\\.\\./)+(${layers.join('|')})(/|$)`,
    message: `Imports point to lower layers, and these are higher: ${layers.join(', ')}.`,
  };
}

function restrictImports(files, ...patterns) {
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING, ...patterns] }] },
  };
}

/** Lets `files` import only the `index.ts` of each area, and `allowedPaths`. */
function forbidAreaInternals(files, ...allowedPaths) {
  const zone = {
    target: '.',
    from: AREA_ROOTS.map((root) => `${root}/*/**/*`),
    except: [...AREA_ROOTS.map((root) => `${root}/*/index.ts`), ...allowedPaths],
    message: 'Import another area through its index.ts.',
  };
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: { 'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: [zone] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/build/', '.data/', 'test-results/', 'app/android/', 'app/ios/']),
  js.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['*/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: { 'import-x/extensions': ['.ts', '.tsx'], 'import-x/resolver-next': [createTypeScriptImportResolver()] },
    rules: {
      // Every file of an area is reachable from its `index.ts`, so a cycle between areas is also one between files.
      'import-x/no-cycle': ['error', { ignoreExternal: true, includeTypes: true }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // Adapters declare `async` to turn a synchronous library's exceptions into rejections.
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
      '@typescript-eslint/require-await': 'off',
    },
  },
  { files: ['app/{src,dev}/**/*.{ts,tsx}'], ignores: TEST_FILES, extends: [reactHooks.configs.flat.recommended] },

  restrictImports('*/src/**'),
  restrictImports('common/src/**', NODE, REACT, CORE),
  restrictImports('server/src/**', REACT, CORE),
  restrictImports('core/src/{services,sync}/**', NODE, REACT),
  restrictImports('core/src/database/**', NODE, REACT, forbidLayers('services', 'sync', 'formats')),
  restrictImports('core/src/formats/**', NODE, REACT, forbidLayers('services', 'sync', 'database')),
  restrictImports(
    'core/src/{domain,platform}/**',
    NODE,
    REACT,
    forbidLayers('services', 'sync', 'database', 'formats'),
  ),
  restrictImports('tools/simulateShop/model/**', OUTSIDE_MODEL),
  restrictImports('app/src/**', NODE, SQL, NATIVE_ADAPTERS),
  APP_LAYERS.slice(0, -1).map((layer, index) =>
    restrictImports(`app/src/${layer}/**`, NODE, SQL, NATIVE_ADAPTERS, forbidLayers(...APP_LAYERS.slice(index + 1))),
  ),

  forbidAreaInternals('{app,core}/src/**'),
  AREA_DIRECTORIES.map((directory) => forbidAreaInternals(`${directory}/**`, `${directory}/**`)),

  {
    files: ['app/src/**/*.tsx'],
    ignores: ['app/src/components/GuardedPressable.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "JSXOpeningElement[name.name='Pressable']",
          message: 'Use Touchable or GuardedPressable, which ignore the second half of a double tap.',
        },
      ],
    },
  },
  {
    // React Navigation's route types are declared by merging into its global interface.
    files: ['app/src/shell/routes.ts'],
    rules: { '@typescript-eslint/no-namespace': 'off', '@typescript-eslint/no-empty-object-type': 'off' },
  },
);
