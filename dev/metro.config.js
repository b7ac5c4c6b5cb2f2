const { readFileSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');

const { handleDevRequest } = tsx.require('./server/handleDevRequest.ts', __filename);
const repositoryRoot = path.join(__dirname, '..');

const config = getDefaultConfig(__dirname);
// Metro's cache does not notice a change of the Babel configuration by itself.
config.cacheVersion = readFileSync(path.join(__dirname, 'babel.config.js'), 'utf8');
config.watchFolders = ['src', 'node_modules'].map((directory) => path.join(repositoryRoot, directory));
config.server.enhanceMiddleware = (serveBundle) => (request, response, next) =>
    handleDevRequest(request, response, () => serveBundle(request, response, next));

module.exports = config;
