const EXTENSION = /(?<=.)\.[a-z0-9]+$/i;

/** Returns the last segment of `path`. */
export function getFileName(path: string): string {
    return path.slice(path.lastIndexOf('/') + 1);
}

/** Returns `fileName` without its extension, in NFC. */
export function getBaseName(fileName: string): string {
    return fileName.normalize('NFC').replace(EXTENSION, '');
}

/** `extension` is in lower case, without the dot. */
export function hasExtension(fileName: string, extension: string): boolean {
    return fileName.toLowerCase().endsWith(`.${extension}`);
}
