module.exports = {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
        // A relative alias compiles to relative imports. Checkouts share Metro's cache, so none may be absolute.
        ['module-resolver', { cwd: __dirname, alias: { '@': './src' }, extensions: ['.ts', '.tsx'] }],
        '@babel/plugin-transform-export-namespace-from',
        'react-native-worklets/plugin',
    ],
    env: {
        // music-metadata loads its parsers with import(), which Jest's CommonJS runtime lacks.
        test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
    },
};
