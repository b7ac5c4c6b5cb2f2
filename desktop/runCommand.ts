import { SyncError, type SyncProblem } from '@/domain/sync/SyncError';
import { getLocationId, type SyncLocation } from '@/domain/sync/syncLocation';
import { createWebDavDirectory } from '@/services/cloud/createWebDavDirectory';
import type { SyncDirectory } from '@/services/cloud/SyncDirectory';
import { createNodeDirectory } from './createNodeDirectory';
import type { Terminal } from './createTerminal';
import { getStatePath } from './desktopState';
import { createFileLibrary } from './libraries/createFileLibrary';
import { createMusicAppLibrary } from './libraries/createMusicAppLibrary';
import { HELP_TEXT, parseOptions, type Options } from './parseOptions';
import { syncLibrary } from './syncLibrary';

const PROBLEM_MESSAGES: Record<SyncProblem, string> = {
    unreachable: "Can't reach the sync location. Check the address and your connection.",
    unauthorized: 'The user name or password is wrong.',
    quotaExceeded: 'The storage of the sync location is full.',
    accessLost: "Can't open the sync folder. Check that it exists and that you may change it.",
    refused: 'The sync location turned a request down.',
};

async function openDirectory(location: SyncLocation, terminal: Terminal): Promise<SyncDirectory> {
    return location.kind === 'directory'
        ? createNodeDirectory(location.reference)
        : createWebDavDirectory(location, await terminal.readPassword());
}

async function runSync(options: Options, terminal: Terminal): Promise<void> {
    const { location, audioDirectory, flacScale, stateDirectory, appliesChanges } = options;
    await syncLibrary({
        library:
            audioDirectory === null ? createMusicAppLibrary() : createFileLibrary(audioDirectory, flacScale),
        directory: await openDirectory(location, terminal),
        locationId: getLocationId(location),
        statePath: getStatePath(stateDirectory, audioDirectory),
        appliesChanges,
        terminal,
    });
}

/** Runs the command line `args`, and resolves with the exit code. */
export async function runCommand(args: string[], terminal: Terminal): Promise<number> {
    try {
        const options = parseOptions(args);
        if (options) {
            await runSync(options, terminal);
        } else {
            HELP_TEXT.split('\n').forEach((line) => terminal.printLine(line));
        }
        return 0;
    } catch (error) {
        if (error instanceof SyncError) {
            terminal.printError(PROBLEM_MESSAGES[error.problem]);
        }
        terminal.printError((error as Error).message);
        return 1;
    }
}
