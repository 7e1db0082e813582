import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.*', '**/test/**', 'e2e/**'];

const DEV_CODE = { regex: '(^|/)(dev|test)/', message: 'src/ does not import dev/ or test/.' };
const NODE_APIS = { regex: '^node:', message: 'This code runs on Hermes, which has no Node APIs.' };
const REACT = { regex: '^(react|@react-)', message: 'Shared packages do not depend on React.' };
const APPS = { regex: '^@ride/(mobile|server)', message: 'Apps are not imported by other source code.' };
const CLIENT = {
  regex: '^@ride/client',
  message: 'The client package depends on this code, not the reverse.',
};
const FEATURES = {
  regex: '/(features|navigation)/',
  message: 'Features depend on this code, not the reverse.',
};
const DEVICE_LIBRARIES = {
  regex:
    '/platform/ios/|^@(op-engineering|maplibre|react-native-community|react-native-documents|mhpdev|invertase)/|' +
    '^react-native-(keychain|iap|notify-kit|image-picker|permissions|haptic-feedback|file-access|localize)',
  message: 'Only src/platform/ios imports device libraries. Use useDependencies().',
};

const RESTRICTED_COMPONENTS = [
  {
    name: 'react-native',
    importNames: ['StatusBar'],
    message: 'It throws on iOS. Use the screen option statusBarStyle.',
  },
];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: RESTRICTED_COMPONENTS, patterns: [DEV_CODE, APPS, ...patterns] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/build/', '**/ios/Pods/', '**/.build/', '**/*.generated.*', 'test-results/']),
  eslint.configs.recommended,
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['apps/mobile/tsconfig.json', 'tsconfig.node.json', 'apps/mobile/dev/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    // Tests need no type annotations, and matchers such as expect.any() return `any`.
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-argument': 'off',
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  restrictImports(['packages/core/src/**'], [NODE_APIS, REACT, CLIENT]),
  restrictImports(['packages/client/src/**'], [NODE_APIS, REACT]),
  restrictImports(['packages/activity-files/src/**'], [REACT, CLIENT]),
  restrictImports(['apps/server/src/**'], [CLIENT]),
  restrictImports(['apps/mobile/src/**'], [NODE_APIS, DEVICE_LIBRARIES]),
  restrictImports(['apps/mobile/src/{ui,platform}/**'], [NODE_APIS, DEVICE_LIBRARIES, FEATURES]),
  restrictImports(['apps/mobile/src/platform/ios/**'], [NODE_APIS, FEATURES]),
);
