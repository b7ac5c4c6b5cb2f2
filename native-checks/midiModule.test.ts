import { execFileSync, spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { withTemporaryDirectory } from '@dev/testing/temporaryDirectories';

const SPECIFICATION = readFileSync('src/specs/NativeMidiRenderer.ts', 'utf8');
const REACT_COMMON = 'node_modules/react-native/ReactCommon';

/** Writes StarlingSpecsJSI.h into `directory`, with the scripts that the app's builds use. */
function generateHeader(specification: string, directory: string): void {
    const specificationPath = path.join(directory, 'NativeMidiRenderer.ts');
    const schemaPath = path.join(directory, 'schema.json');
    writeFileSync(specificationPath, specification);
    execFileSync(process.execPath, [
        'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
        schemaPath,
        specificationPath,
    ]);
    execFileSync(process.execPath, [
        'node_modules/react-native/scripts/generate-specs-cli.js',
        '--platform=ios',
        '--libraryName=StarlingSpecs',
        '--libraryType=modules',
        `--schemaPath=${schemaPath}`,
        `--outputDir=${directory}`,
    ]);
}

function compileModule(specification: string) {
    const follyPrefix = process.env.STARLING_FOLLY_PREFIX;
    if (!follyPrefix) {
        throw new Error('Set STARLING_FOLLY_PREFIX to a directory that has include/folly');
    }
    return withTemporaryDirectory((directory) => {
        generateHeader(specification, directory);
        const includeDirectories = [
            directory,
            `${follyPrefix}/include`,
            ...['.', 'jsi', 'callinvoker', 'react/nativemodule/core'].map(
                (name) => `${REACT_COMMON}/${name}`,
            ),
        ];
        const options = [
            '-std=c++20',
            '-Wall',
            '-Wextra',
            '-Werror',
            '-DGLOG_USE_GLOG_EXPORT',
            '-Icpp/midi/src',
        ];
        const files = [
            '-c',
            'cpp/midi/module/NativeMidiRenderer.cpp',
            '-o',
            path.join(directory, 'module.o'),
        ];
        const includes = includeDirectories.flatMap((name) => ['-isystem', name]);
        const { status, stderr } = spawnSync('c++', [...options, ...includes, ...files], {
            encoding: 'utf8',
        });
        return { status, stderr };
    });
}

test('the MIDI TurboModule compiles against its generated specification', async () => {
    expect(await compileModule(SPECIFICATION)).toEqual({ status: 0, stderr: '' });
});

test('the MIDI TurboModule does not compile against a different specification', async () => {
    const { stderr } = await compileModule(
        SPECIFICATION.replace('cancelRender(renderId: string)', 'cancelRender()'),
    );

    expect(stderr).toContain('Expected cancelRender(...) to have 1 parameters');
});
