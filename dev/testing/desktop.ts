import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Terminal } from '../../desktop/createTerminal';
import { readFixture } from './fixtures';

/** Returns a function that creates empty directories, all of which are removed after the test file. */
export function setUpTemporaryDirectories(): () => string {
    const root = mkdtempSync(path.join(tmpdir(), 'starling-'));
    afterAll(() => rmSync(root, { recursive: true, force: true }));
    return () => mkdtempSync(path.join(root, 'test-'));
}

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
