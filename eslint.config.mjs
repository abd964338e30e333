import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/test/**'];

const NO_DEV_OR_TEST = {
  group: ['**/dev/**', '@kerasma/dev', '**/test/**', '@kerasma/shared/test'],
  message: 'Shipped code must not import from dev/ or test/.',
};
const NO_API = { group: ['@kerasma/api/*', '**/servers/**'], message: 'apps/ must not import the API.' };
const NO_MOBILE = {
  group: ['@kerasma/mobile', '**/mobile/**', 'react', 'react-native*'],
  message: 'Only dev/ may import the phone app.',
};
const NO_TYPEBOX = {
  group: ['typebox', '@kerasma/shared/schemas'],
  message: 'TypeBox adds 1.2 MB of bytecode. Import types from @kerasma/shared.',
};
const NO_ICON_INDEX = {
  regex: '^(@fortawesome/free-[a-z]+-svg-icons|date-fns|date-fns/locale|date-fns-tz)$',
  message: 'Metro does not tree-shake. Import the single module.',
};
const NO_NATIVE_MODULE = {
  regex:
    '^(@d11/|@react-native-(async-storage|community|documents)/|react-native-(blob-util|bootsplash|config|haptic-feedback|image-|keychain|localize|map|modal-datetime|permissions|sensors|share))',
  message: 'Only src/device/native/ imports native modules. Use useDeviceServices().',
};

function restrictImports(files, patterns) {
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/build', '**/test-results', 'apps/mobile/{android,ios}']),
  js.configs.recommended,
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.strict],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // RTK Query types an endpoint without an argument or a result as `void`.
      '@typescript-eslint/no-invalid-void-type': 'off',
      // Immer reducers remove a record entry with `delete`.
      '@typescript-eslint/no-dynamic-delete': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['{apps,servers}/*/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['{apps/mobile,dev/preview}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  restrictImports(['servers/api/src/**'], [NO_DEV_OR_TEST, NO_MOBILE]),
  restrictImports(['apps/shared/src/**'], [NO_DEV_OR_TEST, NO_API, NO_MOBILE, NO_ICON_INDEX]),
  restrictImports(
    ['apps/mobile/src/**'],
    [NO_DEV_OR_TEST, NO_API, NO_TYPEBOX, NO_ICON_INDEX, NO_NATIVE_MODULE],
  ),
  restrictImports(
    ['apps/mobile/index.js', 'apps/mobile/src/device/native/**'],
    [NO_DEV_OR_TEST, NO_API, NO_TYPEBOX, NO_ICON_INDEX],
  ),
);
