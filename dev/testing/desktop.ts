import { writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Terminal } from '../../desktop/createTerminal';
import { readFixture } from './fixtures';

/** Copies a file of dev/fixtures/audio into `directory`, and returns its path. */
export function copyAudioFixture(name: string, directory: string, copyName = name): string {
    const filePath = path.join(directory, copyName);
    writeFileSync(filePath, readFixture('audio', name));
    return filePath;
}

export function createFakeTerminal(password = ''): Terminal & { lines: string[] } {
    const lines: string[] = [];
    return {
        lines,
        printLine: (text) => lines.push(text),
        printError: (text) => lines.push(text),
        showProgress: () => undefined,
        readPassword: async () => password,
    };
}
