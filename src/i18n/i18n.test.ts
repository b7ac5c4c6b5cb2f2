import { t } from '.';
import { formatByteCount, formatDuration } from './format';

test('a count gets thousands separators', () => {
    expect(t('common.trackCount', { count: 12_480 })).toBe('12,480 tracks');
});

test('placeholder syntax in a title stays text', () => {
    expect(t('rating.starsChanged', { title: '%{count} $& {{x}}', count: 1 })).toBe(
        '%{count} $& {{x}} rated 1 star',
    );
});

test.each([
    [0, '0:00'],
    [245_900, '4:05'],
    [3_725_000, '1:02:05'],
])('%d ms is formatted as %s', (durationMs, expectedText) => {
    expect(formatDuration(durationMs)).toBe(expectedText);
});

test.each([
    [0, '0 KB'],
    [31_281_186, '31.3 MB'],
    [2e9, '2 GB'],
])('%d bytes are formatted as %s', (byteCount, expectedText) => {
    expect(formatByteCount(byteCount)).toBe(expectedText);
});
