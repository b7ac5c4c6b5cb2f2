import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '@dev/testing/arbitraries';
import { parseWebDavAddress } from './parseWebDavAddress';

test.each([
    ['https://example.com/dav/', 'https://example.com/dav/'],
    ['  HTTPS://Example.com/Dav ', 'https://example.com/Dav/'],
    ['example.com:8443', 'https://example.com:8443/'],
    [
        'example.com/files/me@example.com/Música 100%',
        'https://example.com/files/me@example.com/M%C3%BAsica%20100%25/',
    ],
    ['example.com/My%20Ratings', 'https://example.com/My%20Ratings/'],
    ['http://localhost:8080/dav', 'http://localhost:8080/dav/'],
    ['http://127.0.0.1/dav', 'http://127.0.0.1/dav/'],
    ['http://[::1]:8080', 'http://[::1]:8080/'],
])('"%s" becomes %s', (address, url) => {
    expect(parseWebDavAddress(address).url).toBe(url);
});

test.each([
    ['', 'malformed'],
    ['my server', 'malformed'],
    ['https://', 'malformed'],
    ['ftp://example.com/dav', 'malformed'],
    ['https://example.com/apps/files?dir=/Music', 'malformed'],
    ['http://example.com/dav', 'insecure'],
    ['http://localhost.example.com', 'insecure'],
    ['http://127.0.0.1.example.com', 'insecure'],
    ['https://me:secret@example.com/dav', 'hasCredentials'],
    ['http://localhost@example.com', 'hasCredentials'],
])('"%s" is rejected as %s', (address, problem) => {
    expect(parseWebDavAddress(address).problem).toBe(problem);
});

test('parsing its own result changes nothing', () => {
    fc.assert(
        fc.property(fc.webUrl({ validSchemes: ['https'] }), (address) => {
            const url = String(parseWebDavAddress(address).url);
            expect(parseWebDavAddress(url).url).toBe(url);
        }),
        PROPERTY_OPTIONS,
    );
});
