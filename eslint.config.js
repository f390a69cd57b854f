const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

/** Forbids relative imports that pass through one of `directories`. */
function forbidDirectories(directories, { allowTypeImports = false } = {}) {
  return {
    regex: `^\\.(.*/)?(${directories.join('|')})(/|$)`,
    caseSensitive: true,
    allowTypeImports,
    message: 'This import runs against the direction in docs/architecture.md.',
  };
}

function forbidPackages(regex) {
  return { regex, message: 'This layer must not depend on this package.' };
}

function restrictProductionImports(files, ...patterns) {
  const nonProductionPattern = forbidDirectories(['dev', 'tests', 'benchmarks']);
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [nonProductionPattern, ...patterns] },
      ],
    },
  };
}

/** Only an entry point creates adapters; the rest of the app sees their interfaces. */
function restrictAppImports(files, ...patterns) {
  return restrictProductionImports(
    files,
    forbidDirectories(['functions']),
    forbidDirectories(['gateways'], { allowTypeImports: true }),
    // The app imports `@soleira/lock-protocol/phone`, which leaves out the lock's and server's code.
    forbidPackages('^@soleira/lock-protocol$'),
    ...patterns
  );
}

function restrictKitImports(level, higherLevels) {
  return restrictAppImports(
    [`src/components/ui/${level}/**`],
    forbidDirectories([
      ...higherLevels,
      'screens',
      'navigation',
      'context',
      'hooks',
      'stores',
      'services',
    ]),
    forbidPackages('^(@soleira|firebase)')
  );
}

module.exports = defineConfig([
  globalIgnores(['**/lib/', '**/dist/', '**/.expo/', 'screenshots/']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@soleira/**', group: 'external' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript checks these, and the plugin's versions parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: TEST_FILES,
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { 'no-undef': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },

  restrictProductionImports(['index.ts', 'scripts/**']),
  restrictProductionImports(
    ['packages/**'],
    forbidDirectories(['src', 'functions']),
    forbidPackages('^(react|expo|@?firebase|node:)')
  ),
  restrictProductionImports(
    ['functions/**'],
    forbidDirectories(['src']),
    forbidPackages('^(react|expo|firebase/)')
  ),
  restrictAppImports(['App.tsx', 'src/**/*.{ts,tsx}']),
  restrictAppImports(
    ['src/{screens,components,navigation}/**'],
    forbidDirectories(['stores', 'services'], { allowTypeImports: true }),
    forbidPackages('^firebase')
  ),
  restrictAppImports(['src/{hooks,context}/**'], forbidDirectories(['screens', 'components'])),
  restrictAppImports(
    ['src/{stores,services,utils}/**'],
    forbidDirectories(['screens', 'components', 'navigation', 'hooks', 'context'])
  ),
  restrictProductionImports(
    ['src/gateways/**'],
    forbidDirectories([
      'functions',
      'screens',
      'components',
      'navigation',
      'hooks',
      'context',
      'stores',
      'services',
    ])
  ),
  restrictKitImports('atoms', ['molecules', 'organisms', 'templates']),
  restrictKitImports('molecules', ['organisms', 'templates']),
  restrictKitImports('organisms', ['templates']),
  restrictKitImports('templates', []),
]);
