/** From the Debian package timgm6mb-soundfont. */
export const TIMGM_BANK_PATH = '/usr/share/sounds/sf2/TimGM6mb.sf2';

/** Returns the path of a song from the Debian package openttd-openmsx. */
export function getOpenMsxSongPath(name: string): string {
    return `/usr/share/games/openttd/baseset/openmsx/${name}.mid`;
}
