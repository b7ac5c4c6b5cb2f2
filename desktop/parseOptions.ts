import { homedir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { parseWebDavAddress, type AddressProblem } from '@/domain/sync/parseWebDavAddress';
import type { SyncLocation } from '@/domain/sync/syncLocation';
import { PASSWORD_VARIABLE } from './createTerminal';
import type { RatingScale } from './libraries/writeTagStars';

export const HELP_TEXT = `Syncs the ratings of a desktop music library with Starling, in both directions.

Usage: npm run sync-desktop -- <location> <library> [options]

Location, the same as on your phone:
  --directory <path>            A folder that your cloud service syncs to this computer
  --webdav <url> --user <name>  A WebDAV folder. The password is read from
                                ${PASSWORD_VARIABLE}, or asked for

Library:
  --music                       The Music app on macOS: stars, favorites and dislikes
  --files <path>                A folder of MP3, FLAC and M4A files: stars, in their tags

Options:
  --apply                       Make the changes. Without it, they are only printed
  --flac-scale <100|5>          Scale for a FLAC file's first rating: 100 for MusicBee and
                                MediaMonkey (default), 5 for foobar2000
  --state-directory <path>      Where to remember the last sync (default: ~/.starling)
  -h, --help                    Show this text`;

const OPTION_DEFINITIONS = {
    directory: { type: 'string' },
    webdav: { type: 'string' },
    user: { type: 'string' },
    music: { type: 'boolean' },
    files: { type: 'string' },
    apply: { type: 'boolean' },
    'flac-scale': { type: 'string' },
    'state-directory': { type: 'string' },
    help: { type: 'boolean', short: 'h' },
} as const;

const ADDRESS_ERRORS: Record<AddressProblem, string> = {
    malformed: '--webdav needs an address such as https://example.com/dav/Starling.',
    insecure: '--webdav needs an https:// address, so that your password stays private.',
    hasCredentials: 'Remove the login from the --webdav address, and use --user.',
};

export interface Options {
    /** The `reference` of a directory is its absolute path. */
    location: SyncLocation;
    /** `null` selects the Music app. */
    audioDirectory: string | null;
    flacScale: RatingScale;
    stateDirectory: string;
    appliesChanges: boolean;
}

function parseLocation({
    directory,
    webdav,
    user,
}: {
    directory?: string;
    webdav?: string;
    user?: string;
}): SyncLocation {
    if (Boolean(directory) === Boolean(webdav)) {
        throw new Error('Give one location: --directory or --webdav.');
    }
    if (directory) {
        return { kind: 'directory', reference: path.resolve(directory), name: directory };
    }
    const { url, problem } = parseWebDavAddress(webdav ?? '');
    if (problem) {
        throw new Error(ADDRESS_ERRORS[problem]);
    }
    if (!user) {
        throw new Error('--webdav needs --user.');
    }
    return { kind: 'webDav', url, username: user };
}

/** Returns `null` if the user asked for help. Throws an error with a message for the user. */
export function parseOptions(args: string[]): Options | null {
    const { values } = parseArgs({ args, options: OPTION_DEFINITIONS });
    if (values.help || args.length === 0) {
        return null;
    }
    const location = parseLocation(values);
    if (Boolean(values.music) === Boolean(values.files)) {
        throw new Error('Give one library: --music or --files.');
    }
    const flacScale = Number(values['flac-scale'] ?? 100);
    if (flacScale !== 100 && flacScale !== 5) {
        throw new Error(`--flac-scale is 100 or 5, not "${values['flac-scale']}".`);
    }
    return {
        location,
        audioDirectory: values.files ? path.resolve(values.files) : null,
        flacScale,
        stateDirectory: values['state-directory'] ?? path.join(homedir(), '.starling'),
        appliesChanges: values.apply ?? false,
    };
}
