// Lint rules, including the direction in which the folders of src/ may import each other.
const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** A folder may import its own row and the rows below it. */
const LAYERS = [
    ['navigation'],
    ['screens'],
    ['components'],
    ['hooks'],
    ['stores'],
    ['services'],
    ['logForm', 'planner'],
    ['analysis'],
    ['data', 'theme', 'utils'],
    ['models'],
];

const inSrc = (folders) => folders.map((folder) => `./src/${folder}`);

const upwardImports = LAYERS.slice(1).map((layer, index) => ({
    target: inSrc(layer),
    from: inSrc(LAYERS.slice(0, index + 1).flat()),
    except: ['./routes.ts'],
    message: 'Imports point down the list in docs/architecture.md.',
}));

const toolingImports = {
    target: ['./src/**/!(*.test).{ts,tsx}', './App.tsx', './index.ts'],
    from: ['./dev', './test', './e2e', './scripts'],
    message: 'The app knows nothing of its development tools.',
};

const databaseImports = {
    target: inSrc(['navigation', 'screens', 'components']),
    from: './src/services/database',
    message: 'Screens read and change the log through the named hooks in src/hooks.',
};

/** Metro bundles all that an entry point exports. */
const WHOLE_LIBRARIES = [
    { name: 'date-fns', message: 'Import each function by its own path.', allowTypeImports: true },
    { name: 'date-fns/locale', message: 'Import each locale by its own path.', allowTypeImports: true },
    { name: 'es-toolkit', message: 'Import from es-toolkit/array, es-toolkit/math and so on.' },
    { name: 'zod', message: 'Import zod/mini.' },
];

const MISSING_IN_HERMES = ['RelativeTimeFormat', 'ListFormat', 'PluralRules', 'Segmenter', 'DisplayNames'];

module.exports = defineConfig([
    { ignores: ['**/.build', '**/.expo', '**/dist', 'test-results', 'playwright-report'] },
    expo,
    {
        rules: {
            eqeqeq: 'error',
            'no-empty': 'error',
            'max-lines': ['error', { max: 300 }],
            'import/order': [
                'error',
                {
                    groups: [['builtin', 'external'], 'parent', 'sibling'],
                    alphabetize: { order: 'asc', caseInsensitive: true },
                },
            ],
            'import/no-cycle': ['error', { ignoreExternal: true }],
            'import/no-restricted-paths': [
                'error',
                { zones: [...upwardImports, toolingImports, databaseImports] },
            ],
            'no-restricted-imports': ['error', { paths: WHOLE_LIBRARIES }],
            'no-restricted-properties': [
                'error',
                ...MISSING_IN_HERMES.map((property) => ({ object: 'Intl', property })),
            ],
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        rules: {
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/no-non-null-assertion': 'error',
            '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
        },
    },
    {
        files: ['{src,dev,scripts}/**/*.{ts,tsx}', '*.{ts,tsx}'],
        ignores: ['**/__tests__/**', '*.config.ts'],
        languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
        rules: { '@typescript-eslint/no-floating-promises': 'error' },
    },
    {
        files: ['src/{analysis,logForm,planner,models}/**'],
        ignores: ['**/__tests__/**'],
        rules: {
            'no-restricted-imports': [
                'error',
                { paths: WHOLE_LIBRARIES, patterns: ['react*', '@react*', 'expo*', '@expo*'] },
            ],
            'no-restricted-syntax': [
                'error',
                ...[
                    'MemberExpression[object.name="Date"][property.name="now"]',
                    'MemberExpression[object.name="Math"][property.name="random"]',
                    'NewExpression[callee.name="Date"][arguments.length=0]',
                ].map((selector) => ({ selector, message: 'Analysis is pure: pass the time or a seed in.' })),
            ],
        },
    },
    {
        files: ['**/*.js', 'scripts/**', 'e2e/**', 'test/**', '**/__tests__/**'],
        languageOptions: { globals: { ...globals.node, ...globals.jest, setTimeZone: 'readonly' } },
    },
]);
