const { createNodeProject, createPhoneProject } = require('./dev/testing/jestProjects');

module.exports = {
    projects: [
        createNodeProject('node', {
            testMatch: ['<rootDir>/{src,dev,desktop,bench}/**/*.test.ts'],
            testPathIgnorePatterns: ['\\.(device|integration)\\.test\\.ts$'],
        }),
        createPhoneProject('ios'),
        createPhoneProject('android'),
    ],
    // The first screen test of a run also transforms React Native, which takes minutes on a small machine.
    testTimeout: 240_000,
    workerIdleMemoryLimit: '1500MB',
};
