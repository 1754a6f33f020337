// Logic runs once, in Node. Tests that render screens (*.test.tsx) run as iOS and as Android.
const UNTRANSPILED = [
    '(jest-)?react-native.*',
    '@react-native.*',
    '@react-navigation',
    'standard-navigation',
    'expo.*',
    '@expo.*',
    '@gorhom',
    'd3-.*',
    'internmap',
    'react-error-boundary',
];

const ignored = ['/node_modules/', '/.build/'];

const phone = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/__tests__/**/*.test.tsx'],
    testPathIgnorePatterns: ignored,
    // These presets name snapshots by platform, and would take the logic tests' for obsolete.
    modulePathIgnorePatterns: ['/__snapshots__/'],
    setupFiles: ['react-native-gesture-handler/jestSetup', './test/phoneSetup.js'],
    resolver: 'react-native-worklets/jest/resolver',
    // Its package.json sends Metro to this source, where Babel can find its worklets. Jest reads only `main`.
    moduleNameMapper: {
        'handler/ReanimatedSwipeable$': 'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED.join('|')})/)`],
});

module.exports = {
    testTimeout: 60_000,
    projects: [
        {
            displayName: 'logic',
            testEnvironment: './test/nodeEnvironment.js',
            testMatch: ['**/__tests__/**/*.test.ts'],
            testPathIgnorePatterns: ignored,
        },
        phone('ios'),
        phone('android'),
    ],
};
