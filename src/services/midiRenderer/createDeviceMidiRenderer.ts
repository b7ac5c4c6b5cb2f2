import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { createTaskQueue } from '@/domain/async/createTaskQueue';
import { createId } from '@/domain/ids/createId';
import { BUILT_IN_BANK } from '@/domain/midi/soundBank';
import NativeMidiRenderer from '@/specs/NativeMidiRenderer';
import type { FileSystem } from '../fileSystem/FileSystem';
import { convertUrlToPath } from '../fileSystem/fileUrls';
import type { MidiRenderer } from './MidiRenderer';
import { parseBankReport, parseMidiReport } from './reports';

const BUNDLED_BANK_NAME = 'GeneralUser.sf2';

/** An Android asset has no path, so it is copied out of the package, and again if the system purges it. */
async function prepareBuiltInBank(): Promise<string> {
    if (Platform.OS === 'ios') {
        return `${RNFS.MainBundlePath}/${BUNDLED_BANK_NAME}`;
    }
    const path = `${RNFS.CachesDirectoryPath}/${BUILT_IN_BANK.id}.sf2`;
    if (!(await RNFS.exists(path))) {
        await RNFS.copyFileAssets(BUNDLED_BANK_NAME, `${path}.partial`);
        await RNFS.moveFile(`${path}.partial`, path);
    }
    return path;
}

export function createDeviceMidiRenderer(fileSystem: FileSystem): MidiRenderer {
    const enqueueTask = createTaskQueue();
    const getAbsolutePath = (path: string) => convertUrlToPath(fileSystem.getUrl(path));

    return {
        inspectMidiFile: async (path) =>
            parseMidiReport(await NativeMidiRenderer.inspectMidiFile(getAbsolutePath(path))),
        inspectSoundBank: async (path) =>
            parseBankReport(await NativeMidiRenderer.inspectSoundBank(getAbsolutePath(path))),
        async renderMidiFile({ midiPath, bankPath, outputPath, signal }, reportProgress) {
            const absoluteBankPath =
                bankPath === null ? await enqueueTask(prepareBuiltInBank) : getAbsolutePath(bankPath);
            if (signal.aborted) {
                throw new Error(`The render of midiPath ${midiPath} was aborted`);
            }
            const renderId = createId();
            const cancelRender = () => NativeMidiRenderer.cancelRender(renderId);
            const progressSubscription = NativeMidiRenderer.onRenderProgress((progress) => {
                if (progress.renderId === renderId) {
                    reportProgress(progress.fraction);
                }
            });
            signal.addEventListener('abort', cancelRender);
            try {
                await NativeMidiRenderer.renderMidiFile(
                    renderId,
                    getAbsolutePath(midiPath),
                    absoluteBankPath,
                    getAbsolutePath(outputPath),
                );
            } finally {
                signal.removeEventListener('abort', cancelRender);
                progressSubscription.remove();
            }
        },
    };
}
