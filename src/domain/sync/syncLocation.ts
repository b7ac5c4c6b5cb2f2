export interface DirectoryLocation {
    kind: 'directory';
    /** A security-scoped bookmark on iOS, and a document tree URI on Android. */
    reference: string;
    name: string;
}

export interface WebDavLocation {
    kind: 'webDav';
    /** A result of `parseWebDavAddress`. */
    url: string;
    username: string;
}

/** Where the sync files are. It holds no password. */
export type SyncLocation = DirectoryLocation | WebDavLocation;

export function getLocationId(location: SyncLocation): string {
    return location.kind === 'directory' ? location.reference : `${location.url} ${location.username}`;
}

export function getServerHost({ url }: WebDavLocation): string {
    return url.split('/')[2] ?? url;
}
