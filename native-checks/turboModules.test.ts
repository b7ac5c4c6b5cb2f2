import { rmSync } from 'node:fs';
import path from 'node:path';
import { codegenConfig } from '../package.json';
import { listCaptures, listProjectFiles, readProjectFile, ROOT_DIRECTORY } from './support/projectFiles';
import { REACT_NATIVE_CLI, runTool } from './support/runTool';

const OUTPUT_DIRECTORY = 'build/codegen';
const GENERATED_HEADER_PATH = `${OUTPUT_DIRECTORY}/build/generated/ios/ReactCodegen/StarlingSpecs/StarlingSpecs.h`;
const GENERATED_JAVA_DIRECTORY = `${OUTPUT_DIRECTORY}/android/app/build/generated/source/codegen/java`;

const IOS_ONLY_MODULES = ['NativeCatalogPlayer', 'NativeWatch'];
const CPP_MODULES = ['NativeMidiRenderer'];

const MODULES = listProjectFiles('src/specs', /\.ts$/).map((filePath) => path.basename(filePath, '.ts'));
const SWIFT_MODULES = MODULES.filter((name) => !CPP_MODULES.includes(name));
const KOTLIN_MODULES = SWIFT_MODULES.filter((name) => !IOS_ONLY_MODULES.includes(name));
const IOS_PROVIDERS: Record<string, string> = codegenConfig.ios.modulesProvider;

function readFileNamed(directory: string, fileName: string): string {
    const [filePath] = listProjectFiles(directory, new RegExp(`/${fileName}$`));
    if (!filePath) {
        throw new Error(`directory ${directory} has no file with fileName ${fileName}`);
    }
    return readProjectFile(filePath);
}

/** `NativeWatch` is implemented by `WatchModule`. */
function getClassName(moduleName: string): string {
    return `${moduleName.replace(/^Native/, '')}Module`;
}

/** Lists Objective-C methods with their types but without parameter names: `(void)seekTo:(double)`. */
function listObjectiveCSignatures(source: string): string[] {
    return listCaptures(source, /^- (\([^;{]+)/gm).map((signature) =>
        signature.replace(/(:\([^)]*\))\s*\w+/g, '$1').replace(/\s|_Nullable|nullable/g, ''),
    );
}

/** Turns `seekTo(double positionMs, Promise promise)` into `seekTo(Double,Promise)`. */
function listJavaSignatures(source: string): string[] {
    return listCaptures(source, /public abstract \w+ (\w+\(.*\));/g).map((signature) =>
        signature
            .replace(/@Nullable (\w+)/g, '$1?')
            .replace(/ \w+([,)]) ?/g, '$1')
            .replace(/\bdouble\b/g, 'Double')
            .replace(/\bboolean\b/g, 'Boolean'),
    );
}

/** Turns `seekTo(positionMs: Double, promise: Promise)` into `seekTo(Double,Promise)`. */
function listKotlinSignatures(source: string): string[] {
    return listCaptures(source, /override fun (\w+\([^)]*\))/g).map((signature) =>
        signature.replace(/\w+:|\s/g, '').replace(',)', ')'),
    );
}

beforeAll(() => {
    const outputPath = path.join(ROOT_DIRECTORY, OUTPUT_DIRECTORY);
    rmSync(outputPath, { recursive: true, force: true });
    runTool(REACT_NATIVE_CLI, ['codegen', '--platform=all', `--outputPath=${outputPath}`]);
});

describe('on iOS', () => {
    test('every module has a provider', () => {
        expect(Object.keys(IOS_PROVIDERS).sort()).toEqual(MODULES);
    });

    test.each(MODULES)('the provider of %s exists', (moduleName) => {
        const className = IOS_PROVIDERS[moduleName];
        const directory = CPP_MODULES.includes(moduleName) ? 'cpp' : 'ios';

        expect(readFileNamed(directory, `${className}.mm`)).toContain(`@implementation ${className}`);
    });

    test.each(SWIFT_MODULES)('the adapter of %s has every generated method signature', (moduleName) => {
        const header = readProjectFile(GENERATED_HEADER_PATH);
        const [protocol = ''] = listCaptures(
            header,
            new RegExp(`@protocol ${moduleName}Spec (.*?)@end`, 'gs'),
        );
        const expected = listObjectiveCSignatures(protocol);

        const implemented = listObjectiveCSignatures(readFileNamed('ios', `RCT${moduleName}.mm`));

        expect(expected).not.toEqual([]);
        expect(implemented).toEqual(expect.arrayContaining(expected));
    });

    test('the Podfile includes the C++ module', () => {
        expect(readProjectFile('ios/Podfile')).toContain("pod 'StarlingMidi', :path => '../cpp/midi'");
        expect(listProjectFiles('cpp', /\.podspec$/)).toEqual(['cpp/midi/StarlingMidi.podspec']);
    });
});

describe('on Android', () => {
    test.each(KOTLIN_MODULES)('StarlingPackage registers %s', (moduleName) => {
        expect(readFileNamed('android', 'StarlingPackage.kt')).toContain(
            `${moduleName}Spec.NAME to ::${getClassName(moduleName)},`,
        );
    });

    test.each(CPP_MODULES)('OnLoad.cpp registers %s', (moduleName) => {
        expect(readFileNamed('android', 'OnLoad.cpp')).toContain(`${moduleName}::kModuleName`);
    });

    test.each(KOTLIN_MODULES)('%s overrides every generated method signature', (moduleName) => {
        const expected = listJavaSignatures(
            readFileNamed(GENERATED_JAVA_DIRECTORY, `${moduleName}Spec.java`),
        );

        const implemented = listKotlinSignatures(readFileNamed('android', `${getClassName(moduleName)}.kt`));

        expect(expected).not.toEqual([]);
        expect(implemented).toEqual(expect.arrayContaining(expected));
    });

    test.each(IOS_ONLY_MODULES)('importing %s does not require the module', (moduleName) => {
        expect(readProjectFile(`src/specs/${moduleName}.ts`)).toContain('TurboModuleRegistry.get<Spec>');
    });
});
