import path from 'node:path';
import { listCaptures, listProjectFiles, readProjectFile } from './support/projectFiles';
import { runTool } from './support/runTool';

// Xcode generates Starling-Swift.h from the app target's Swift files, and every module adapter imports it.

const EXPO_PROVIDER_PATH = 'build/ExpoModulesProvider.swift';
const ADAPTER_PATHS = listProjectFiles('ios/Starling', /\/RCTNative\w+\.mm$/);

/** Returns the Swift file that `pod install` adds to the app target. */
function generateExpoProvider(): string {
    runTool('node_modules/.bin/expo-modules-autolinking', [
        'generate-modules-provider',
        `--target=${EXPO_PROVIDER_PATH}`,
    ]);
    return readProjectFile(EXPO_PROVIDER_PATH);
}

/** Turns `[_module seekTo:positionMs resolve:resolve];` into `seekTo:resolve`. */
function listSentSelectors(adapterSource: string): string[] {
    const sourceWithoutBlocks = adapterSource.replace(/\^[^}]*\}/g, '');
    return listCaptures(sourceWithoutBlocks, /\[_module\s+(.*?)\];/gs).map((message) =>
        listCaptures(message, /(^\w+|\w+(?=:))/g).join(':'),
    );
}

/** Turns `@objc func seekTo(_ positionMs: Double, resolve: Block) {` into `seekTo:resolve`. */
function listExposedSelectors(swiftSource: string): string[] {
    return listCaptures(swiftSource, /@objc func (.*?)\{/gs).map((declaration) =>
        listCaptures(declaration.replace(/_ \w+:/, ''), /(^\w+|\w+(?=:))/g).join(':'),
    );
}

test('StarlingSwift.h declares the superclass of every class in the generated header', () => {
    const swiftSources = listProjectFiles('ios/Starling', /\.swift$/).map(readProjectFile);
    const superclassNames = listCaptures(
        [generateExpoProvider(), ...swiftSources].join('\n'),
        /^(?:internal |public |final )*class \w+: (\w+)/gm,
    );

    const declaredNames = listCaptures(readProjectFile('ios/Starling/StarlingSwift.h'), /@interface (\w+)/g);

    expect(new Set(['NSObject', ...declaredNames])).toEqual(new Set(superclassNames));
});

test.each(ADAPTER_PATHS)('%s sends exactly the selectors that its Swift class exposes', (adapterPath) => {
    const directory = path.dirname(adapterPath);
    const swiftSource = readProjectFile(`${directory}/${path.basename(directory)}Module.swift`);

    const sentSelectors = listSentSelectors(readProjectFile(adapterPath));

    expect(sentSelectors).not.toEqual([]);
    expect(sentSelectors.sort()).toEqual(listExposedSelectors(swiftSource).sort());
});
