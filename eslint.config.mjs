import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** A layer imports only the layers after it. */
const LAYERS = ['screens', 'components', 'store', 'services', 'domain'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
    message: `Imports point one way: ${LAYERS.join(' → ')}.`,
}));

const shippedCodeZone = {
    target: ['./src', './index.js', './desktop'],
    from: ['./dev', './bench', './e2e'],
    message: 'Shipped code imports nothing from dev/, bench/ or e2e/.',
};

const oversizedImports = [
    {
        name: 'lucide-react-native',
        allowTypeImports: true,
        message: 'Import lucide-react-native/icons/<name>.',
    },
    { name: 'zod', message: 'Import zod/v3.' },
    { name: 'date-fns', message: 'Import date-fns/<function>.' },
];

/** The types of Node and the DOM declare these, but the phone lacks them. */
const missingPhoneGlobals = [
    'Buffer',
    'DecompressionStream',
    'ReadableStream',
    'TextDecoder',
    'crypto',
    'document',
    'localStorage',
    'structuredClone',
];

function restrictImports(files, regex, message) {
    return {
        files,
        ignores: TEST_FILES,
        rules: {
            'no-restricted-imports': ['error', { paths: oversizedImports, patterns: [{ regex, message }] }],
        },
    };
}

export default typescript.config(
    { ignores: ['android', 'ios', '**/build', '**/.expo', 'coverage', 'screenshots', 'vendor'] },
    js.configs.recommended,
    typescript.configs.strict,
    react.configs.flat.recommended,
    react.configs.flat['jsx-runtime'],
    {
        plugins: { 'import-x': importX, 'react-hooks': reactHooks },
        settings: {
            react: { version: 'detect' },
            'import-x/extensions': ['.ts', '.tsx'],
            'import-x/resolver-next': [createTypeScriptImportResolver()],
        },
        rules: {
            eqeqeq: 'error',
            'no-nested-ternary': 'error',
            '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
            '@typescript-eslint/no-dynamic-delete': 'off',
            '@typescript-eslint/no-invalid-void-type': 'off',
            '@typescript-eslint/no-unused-vars': [
                'error',
                { argsIgnorePattern: '^_', ignoreRestSiblings: true },
            ],
            'react/prop-types': 'off',
            'react-hooks/exhaustive-deps': 'error',
            'react-hooks/rules-of-hooks': 'error',
        },
    },
    {
        files: ['src/**', 'desktop/**', 'index.js'],
        ignores: TEST_FILES,
        rules: {
            'import-x/no-cycle': ['error', { ignoreExternal: true }],
            'import-x/no-restricted-paths': ['error', { zones: [...layerZones, shippedCodeZone] }],
            'no-restricted-imports': ['error', { paths: oversizedImports }],
        },
    },
    {
        files: ['src/**'],
        ignores: TEST_FILES,
        rules: { 'no-restricted-globals': ['error', ...missingPhoneGlobals] },
    },
    restrictImports(
        ['src/domain/**'],
        '^(react|@react|redux|@reduxjs|expo|node:|@/(i18n|theme|specs))',
        'The domain is pure TypeScript.',
    ),
    restrictImports(
        ['src/store/**'],
        '^(react-native|@react-native|expo|@/specs)|/createDevice',
        'The store imports service interfaces only.',
    ),
    {
        files: ['**/*.js'],
        languageOptions: { globals: { ...globals.node, ...globals.jest } },
        rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
);
