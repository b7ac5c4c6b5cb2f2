import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FIXTURE_ROOT = path.join(__dirname, '../fixtures');

/** Reads a file of dev/fixtures. Names are compared in NFC, because file systems store either form. */
export function readFixture(directory: string, name: string): Uint8Array {
    const directoryPath = path.join(FIXTURE_ROOT, directory);
    const storedName = readdirSync(directoryPath).find((entry) => entry.normalize() === name.normalize());
    return new Uint8Array(readFileSync(path.join(directoryPath, storedName ?? name)));
}

export function readJsonFixture<Content>(directory: string, name: string): Content {
    return JSON.parse(readFileSync(path.join(FIXTURE_ROOT, directory, name), 'utf8'));
}
