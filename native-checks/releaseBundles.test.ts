import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { readProjectFile, ROOT_DIRECTORY } from './support/projectFiles';
import { REACT_NATIVE_CLI, runTool } from './support/runTool';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundles');
const HERMES_BINARY_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_BINARY_DIRECTORY}/hermesc`;
const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;

describe.each(['ios', 'android'])('the %s release bundle', (platform) => {
    const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
    let sourcePaths: string[];

    beforeAll(() => {
        mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
        runTool(REACT_NATIVE_CLI, [
            'bundle',
            `--platform=${platform}`,
            '--dev=false',
            '--minify=false',
            '--entry-file=index.js',
            `--bundle-output=${bundlePath}`,
            `--sourcemap-output=${bundlePath}.map`,
        ]);
        const { sources }: { sources: string[] } = JSON.parse(readProjectFile(`${bundlePath}.map`));
        sourcePaths = sources.map((source) => path.relative(ROOT_DIRECTORY, source));
    });

    test('compiles to Hermes bytecode', () => {
        runTool(HERMES_COMPILER, ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath]);

        expect(readFileSync(`${bundlePath}.hbc`).readBigUInt64LE()).toBe(HERMES_MAGIC_NUMBER);
    });

    test('contains the device services', () => {
        expect(sourcePaths).toContain('src/services/createDeviceServices.ts');
    });

    test.each([
        ['dev/, bench/, e2e/ or desktop/', /^(dev|bench|e2e|desktop)\//],
        ["the preview's packages", /node_modules\/(react-native-web|react-dom|shaka-player|idb-keyval)\//],
        [
            "Expo's runtime, which replaces fetch and needs modules that are not linked",
            /node_modules\/expo\//,
        ],
    ])('contains nothing from %s', (_description, pattern) => {
        expect(sourcePaths.filter((sourcePath) => pattern.test(sourcePath))).toEqual([]);
    });
});
