import { readdirSync } from 'node:fs';
import path from 'node:path';
import { setUpTemporaryDirectories } from '@dev/testing/temporaryDirectories';
import { ROOT_DIRECTORY } from './support/projectFiles';
import { runTool } from './support/runTool';

const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'android/app');
const PACKAGE_NAME = 'app.starling.player.companion.core';
const SOURCE_DIRECTORY = path.join(APP_DIRECTORY, 'src/main/java', ...PACKAGE_NAME.split('.'));
const TEST_DIRECTORY = path.join(APP_DIRECTORY, 'src/test/java', ...PACKAGE_NAME.split('.'));

/** The default is where Debian's libgoogle-gson-java and junit4 packages install these. */
const JAR_DIRECTORY = process.env.STARLING_JAR_DIRECTORY ?? '/usr/share/java';
const JAR_PATHS = ['gson.jar', 'junit4.jar', 'hamcrest.jar'].map((name) => path.join(JAR_DIRECTORY, name));

const TEST_CLASS_NAMES = readdirSync(TEST_DIRECTORY)
    .filter((name) => name.endsWith('Test.kt'))
    .map((name) => path.basename(name, '.kt'));

const createDirectory = setUpTemporaryDirectories();
const outputDirectory = createDirectory();

function runKotlinTool(command: 'kotlinc' | 'kotlin', commandArguments: string[]): string {
    const classPath = [outputDirectory, ...JAR_PATHS].join(path.delimiter);
    return runTool(command, ['-cp', classPath, ...commandArguments], APP_DIRECTORY);
}

beforeAll(() => {
    runKotlinTool('kotlinc', ['-d', outputDirectory, SOURCE_DIRECTORY, TEST_DIRECTORY]);
});

test.each(TEST_CLASS_NAMES)("the widget's Kotlin passes %s", (className) => {
    const output = runKotlinTool('kotlin', ['org.junit.runner.JUnitCore', `${PACKAGE_NAME}.${className}`]);

    expect(output).toMatch(/^OK \([1-9]\d* tests?\)$/m);
});
