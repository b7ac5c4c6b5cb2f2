import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');

const GENERATED_DIRECTORY_NAME = /^(\..+|build|Pods|DerivedData)$/;

/** Lists the files below `directory` whose path matches `pattern`. Paths are relative to the repository. */
export function listProjectFiles(directory: string, pattern: RegExp): string[] {
    return readdirSync(path.join(ROOT_DIRECTORY, directory), { withFileTypes: true }).flatMap((entry) => {
        const entryPath = `${directory}/${entry.name}`;
        if (entry.isDirectory()) {
            return GENERATED_DIRECTORY_NAME.test(entry.name) ? [] : listProjectFiles(entryPath, pattern);
        }
        return pattern.test(entryPath) ? [entryPath] : [];
    });
}

export function readProjectFile(filePath: string): string {
    return readFileSync(path.resolve(ROOT_DIRECTORY, filePath), 'utf8');
}

/** Lists the first capture group of each match of the global `pattern`. */
export function listCaptures(text: string, pattern: RegExp): string[] {
    return Array.from(text.matchAll(pattern), (match) => match[1] ?? '');
}
