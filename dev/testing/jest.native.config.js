const { createNodeProject } = require('./jestProjects');

module.exports = createNodeProject('native', {
    testMatch: ['<rootDir>/native-checks/**/*.test.ts'],
    testTimeout: 1_200_000,
});
