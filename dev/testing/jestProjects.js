const path = require('node:path');

/** Packages that publish ES modules, JSX or Flow, and so pass through Babel. */
const TRANSFORMED_PACKAGES = [
    'react-native[^/]*',
    '@react-native[^/]*',
    '@react-navigation',
    '@gorhom',
    '@notifee',
    '@shopify/flash-list',
    'expo[^/]*',
    'lucide-react-native',
    '@reduxjs/toolkit',
    'react-redux',
    'immer',
    '@exodus/bytes',
    'music-metadata',
    'strtok3',
    'token-types',
    '@borewit',
    '@tokenizer',
    'file-type',
    'uint8array-extras',
    'win-guid',
    'media-typer',
    'content-type',
    'standard-navigation',
    'webdav',
];

const sharedOptions = {
    rootDir: path.join(__dirname, '../..'),
    moduleNameMapper: { '^@dev/(.*)$': '<rootDir>/dev/$1' },
    modulePathIgnorePatterns: ['<rootDir>/build/'],
    transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
};

/** A project for code that does not import React Native. */
function createNodeProject(displayName, options) {
    return { ...sharedOptions, displayName, testEnvironment: 'node', ...options };
}

/** A project that runs screens and device services as `platform` resolves them. */
function createPhoneProject(platform) {
    return {
        ...sharedOptions,
        displayName: platform,
        preset: '@react-native/jest-preset',
        haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
        testMatch: ['<rootDir>/{src,dev}/**/*.{test.tsx,device.test.ts}'],
        setupFilesAfterEnv: ['<rootDir>/dev/testing/setupPhoneTests.js'],
        moduleNameMapper: {
            ...sharedOptions.moduleNameMapper,
            // Metro resolves these two to their sources. With their CommonJS builds, tests hang.
            '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
            '^react-native-gesture-handler/ReanimatedSwipeable$':
                '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
        },
    };
}

module.exports = { createNodeProject, createPhoneProject };
