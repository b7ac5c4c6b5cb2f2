import { concatenateBytes } from '@/domain/files/concatenateBytes';
import { encodeText } from '@/domain/text/encodeText';
import type { FakeSong } from '../fakes/musicLibrary/fakeSongs';

const HEADER = '<?xml version="1.0" encoding="UTF-8"?>\n<plist version="1.0"><dict><key>Tracks</key><dict>\n';
const FOOTER = '</dict></dict></plist>\n';

function escapeXml(text: string): string {
    return text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function formatTrack({ title, artist, stars = 0 }: FakeSong, index: number): string {
    return `<key>${index}</key><dict>
    <key>Name</key><string>${escapeXml(title)}</string>
    <key>Artist</key><string>${escapeXml(artist ?? '')}</string>
    <key>Rating</key><integer>${stars * 20}</integer>
</dict>\n`;
}

/** Returns a minimal Library.xml that lists `songs`. */
export function generateLibraryXml(songs: readonly FakeSong[]): Uint8Array {
    return concatenateBytes([HEADER].concat(songs.map(formatTrack), FOOTER).map(encodeText));
}
