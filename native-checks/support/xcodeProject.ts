import path from 'node:path';
import {
    PBXShellScriptBuildPhase,
    XcodeProject,
    type PBXBuildFile,
    type PBXFileReference,
    type PBXNativeTarget,
} from '@bacons/xcode';
import { ROOT_DIRECTORY } from './projectFiles';

export const PROJECT_FILE_PATH = path.join(ROOT_DIRECTORY, 'ios/Starling.xcodeproj/project.pbxproj');

export const xcodeProject = XcodeProject.open(PROJECT_FILE_PATH);

export function getTarget(targetName: string): PBXNativeTarget {
    const target = xcodeProject.rootObject.props.targets.find(({ props }) => props.name === targetName);
    if (!target) {
        throw new Error(`The Xcode project has no target with targetName ${targetName}`);
    }
    return target as PBXNativeTarget;
}

export function listConfigurations(targetName: string) {
    return getTarget(targetName).props.buildConfigurationList.props.buildConfigurations;
}

/** Returns sorted paths that are relative to the repository, without the files that CocoaPods generates. */
export function listBuildFilePaths(buildFiles: PBXBuildFile[]): string[] {
    return buildFiles
        .map(({ props }) => path.relative(ROOT_DIRECTORY, (props.fileRef as PBXFileReference).getRealPath()))
        .filter((filePath) => !filePath.includes('/Pods/'))
        .sort();
}

/** Describes the build phase that copies fonts and the sound bank from node_modules. */
export function getPackageAssets(targetName: string): { sourcePaths: string[]; fileNames: string[] } {
    const phase = getTarget(targetName)
        .props.buildPhases.filter(PBXShellScriptBuildPhase.is)
        .find(({ props }) => props.name?.startsWith('Copy fonts'));
    const { inputPaths = [], outputPaths = [] } = phase?.props ?? {};
    return {
        sourcePaths: inputPaths.map((inputPath) => inputPath.replace('$(SRCROOT)/..', ROOT_DIRECTORY)),
        fileNames: outputPaths.map((outputPath) => path.basename(outputPath)),
    };
}
