export type AddressProblem = 'malformed' | 'insecure' | 'hasCredentials';

export type ParsedAddress = { url: string; problem: null } | { url: null; problem: AddressProblem };

const ADDRESS = /^(?:(https?):\/\/)?([^/?#]+)(\/[^?#\\]*)?$/i;
const HOST_AND_PORT = /^([a-z\d._-]+|\[[a-f\d:]+\])(?::\d{1,5})?$/;
const LOOPBACK_HOST = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

/** Escapes a typed path, and keeps the escapes of a pasted one. */
function encodePath(path: string): string {
    return encodeURI(path).replace(/%25([\da-f]{2})/gi, '%$1');
}

/**
 * Converts what the user typed to the URL of a collection, with a trailing slash. The default scheme is
 * HTTPS. HTTP is accepted for loopback only, because every request carries the password.
 */
export function parseWebDavAddress(address: string): ParsedAddress {
    const [, scheme = 'https', authority = '', path = ''] = ADDRESS.exec(address.trim()) ?? [];
    if (authority.includes('@')) {
        return { url: null, problem: 'hasCredentials' };
    }
    const host = HOST_AND_PORT.exec(authority.toLowerCase())?.[1];
    if (host === undefined) {
        return { url: null, problem: 'malformed' };
    }
    const origin = `${scheme}://${authority}`.toLowerCase();
    if (origin.startsWith('http:') && !LOOPBACK_HOST.test(host)) {
        return { url: null, problem: 'insecure' };
    }
    return { url: origin + encodePath(path.endsWith('/') ? path : `${path}/`), problem: null };
}
