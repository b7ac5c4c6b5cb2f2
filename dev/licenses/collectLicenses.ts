import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { License } from '@/screens/Licenses/license';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const LICENSE_FILE_NAME = /^licen[sc]e/i;

function readManifest(directory: string): { license?: string; dependencies?: Record<string, string> } {
    return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function readLicenseTexts(directory: string): string[] {
    const fileNames = existsSync(directory)
        ? readdirSync(directory).filter((name) => LICENSE_FILE_NAME.test(name))
        : [];
    return fileNames.sort().map((name) => readFileSync(path.join(directory, name), 'utf8'));
}

/** Removes the hard line breaks inside paragraphs, so that the text wraps to the screen. */
function joinWrappedLines(text: string): string {
    return text
        .trim()
        .split(/\n\s*\n/)
        .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
        .join('\n\n');
}

/** Reads the license of each package that the app depends on. */
export function collectLicenses(): License[] {
    return Object.keys(readManifest(ROOT_DIRECTORY).dependencies ?? {}).map((packageName) => {
        const directory = path.join(ROOT_DIRECTORY, 'node_modules', packageName);
        const declaredName = readManifest(directory).license;
        return {
            packageName,
            licenseName: declaredName && !declaredName.startsWith('SEE ') ? declaredName : null,
            text: joinWrappedLines(readLicenseTexts(directory).join('\n\n')),
        };
    });
}
