const { createNodeProject } = require('./jestProjects');

module.exports = createNodeProject('integration', {
    testMatch: ['<rootDir>/**/*.integration.test.ts'],
    testTimeout: 600_000,
});
