const path = require('node:path');

module.exports = {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
        ['module-resolver', { alias: { '@': path.join(__dirname, 'src') }, extensions: ['.ts', '.tsx'] }],
        '@babel/plugin-transform-export-namespace-from',
        'react-native-worklets/plugin',
    ],
    env: {
        // music-metadata loads its parsers with import(), which Jest's CommonJS runtime lacks.
        test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
    },
};
