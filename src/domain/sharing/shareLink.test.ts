import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '@dev/testing/arbitraries';
import { createSharedItem, generateSharedItems } from '@dev/testing/shares';
import { fitShareLink, fitsQrCode } from './fitShareLink';
import { createShareLink, readShareLink } from './shareLink';

const SHARE = { label: 'Maya', items: generateSharedItems(5) };

describe('readShareLink', () => {
    test('finds the link between any words, with or without a space', async () => {
        const link = await createShareLink(SHARE);
        const wordsArbitrary = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }), fc.lorem());

        await fc.assert(
            fc.asyncProperty(wordsArbitrary, wordsArbitrary, async (prefix, suffix) => {
                expect(await readShareLink(prefix + link + suffix)).toMatchObject(SHARE);
            }),
            PROPERTY_OPTIONS,
        );
    });

    test.each<[string, (link: string) => string]>([
        ['wrapped and quoted by a mail program', (link) => link.replace(/.{60}/g, '$&\r\n> ')],
        ['capitalized by a keyboard', (link) => link.replace('s', 'S')],
        ['after a title that looks like a link', (link) => `starlingplayer://share/song\n${link}`],
        ['above a long mail thread', (link) => link + '\nSee you on Friday.'.repeat(3000)],
    ])('reads a link %s', async (_description, createText) => {
        expect(await readShareLink(createText(await createShareLink(SHARE)))).toMatchObject(SHARE);
    });

    test('does not complete a truncated link with the words after it', async () => {
        const link = await createShareLink(SHARE);

        await fc.assert(
            fc.asyncProperty(
                fc.integer({ min: 40, max: link.length - 4 }),
                fc.lorem({ maxCount: 40 }),
                async (length, words) => {
                    await expect(readShareLink(`${link.slice(0, length)} ${words}`)).rejects.toMatchObject({
                        reason: 'corrupt',
                    });
                },
            ),
            PROPERTY_OPTIONS,
        );
    });

    test('rejects text without a link', async () => {
        await expect(readShareLink('See you on Friday')).rejects.toMatchObject({ reason: 'noLink' });
    });
});

describe('fitShareLink', () => {
    const getPartialLabel = (itemCount: number) => `Top ${itemCount}`;

    test('keeps a short list whole', async () => {
        const { link } = await fitShareLink(SHARE, getPartialLabel);

        expect(await readShareLink(link)).toMatchObject(SHARE);
    });

    test('holds the first items of a long list under the partial label', async () => {
        const items = generateSharedItems(300);

        const { link, linkItemCount } = await fitShareLink({ label: 'Maya', items }, getPartialLabel);

        expect(await readShareLink(link)).toMatchObject({
            label: `Top ${linkItemCount}`,
            items: items.slice(0, linkItemCount),
        });
    });

    test('fills the QR code until one more item would not fit', async () => {
        const items = generateSharedItems(300);

        const { link, linkItemCount } = await fitShareLink({ label: 'Maya', items }, getPartialLabel);

        const longerShare = {
            label: getPartialLabel(linkItemCount + 1),
            items: items.slice(0, linkItemCount + 1),
        };
        expect(fitsQrCode(link)).toBe(true);
        expect(fitsQrCode(await createShareLink(longerShare))).toBe(false);
    });

    test('keeps a single item that is too long for a QR code', async () => {
        const title = String.fromCharCode(...Array.from({ length: 500 }, (_, index) => 0x4e00 + index * 37));

        const { link } = await fitShareLink(
            { label: 'Maya', items: [createSharedItem({ title })] },
            getPartialLabel,
        );

        expect(fitsQrCode(link)).toBe(false);
        expect(await readShareLink(link)).toMatchObject({ items: [{ title }] });
    });
});
