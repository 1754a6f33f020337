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
            'import/no-restricted-paths': ['error', { zones: [...upwardImports, toolingImports] }],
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
        files: ['src/{analysis,models}/**'],
        ignores: ['**/__tests__/**'],
        rules: {
            'no-restricted-imports': ['error', { patterns: ['react*', '@react*', 'expo*', '@expo*'] }],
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
