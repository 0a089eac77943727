// These packages publish untranspiled code.
const TRANSPILED_PACKAGES = [
    '(jest-)?react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    'standard-navigation',
    '@shopify/flash-list',
    '@gorhom',
    '@backpackapp-io',
];

function createProject(platform) {
    return {
        preset: `jest-expo/${platform}`,
        displayName: platform,
        testMatch: [
            '<rootDir>/**/__tests__/*.test.tsx',
            '<rootDir>/services/**/__tests__/*.test.ts',
        ],
        resolver: 'react-native-worklets/jest/resolver',
        moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
        transform: {
            '\\.[jt]sx?$': [
                'babel-jest',
                {
                    presets: ['babel-preset-expo'],
                    caller: { name: 'metro', bundler: 'metro', platform },
                },
            ],
        },
        transformIgnorePatterns: [
            `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
            '/node_modules/@react-native/babel-preset/',
            '/node_modules/react-native-(reanimated|worklets)/plugin/',
        ],
        setupFiles: ['react-native-gesture-handler/jestSetup'],
        setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
        clearMocks: true,
    };
}

module.exports = {
    projects: ['ios', 'android'].map(createProject),
    // The default is one worker on two cores.
    maxWorkers: 2,
    // The first test of a file also transpiles the modules that React Native loads lazily.
    testTimeout: 120_000,
};
