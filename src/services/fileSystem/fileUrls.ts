const FILE_URL_PREFIX = 'file://';

export function isFileUrl(url: string): boolean {
    return url.startsWith(FILE_URL_PREFIX);
}

export function convertPathToUrl(absolutePath: string): string {
    return FILE_URL_PREFIX + absolutePath.split('/').map(encodeURIComponent).join('/');
}

export function convertUrlToPath(fileUrl: string): string {
    return decodeURIComponent(fileUrl.slice(FILE_URL_PREFIX.length));
}
