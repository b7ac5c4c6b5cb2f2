import type { Share } from './share';
import { createShareLink } from './shareLink';

/** The capacity in bytes of a version 17 QR code (85 × 85 modules) at error correction level L. */
const MAX_QR_LINK_LENGTH = 644;

/** The message lists the items of the link, and stays readable however well they compress. */
const MAX_LINK_ITEM_COUNT = 50;

export interface FittedLink {
    link: string;
    /** The link holds this many items from the start of the share. */
    linkItemCount: number;
}

export function fitsQrCode(link: string): boolean {
    return link.length <= MAX_QR_LINK_LENGTH;
}

/**
 * Returns a link with as many of the first items as a QR code holds. It has at least one item, even if that
 * is too long for a code. `getPartialLabel` labels a link that leaves items out.
 */
export async function fitShareLink(
    { label, items }: Share,
    getPartialLabel: (linkItemCount: number) => string,
): Promise<FittedLink> {
    const createLink = (itemCount: number) =>
        createShareLink({
            label: itemCount < items.length ? getPartialLabel(itemCount) : label,
            items: items.slice(0, itemCount),
        });

    // A binary search that tries the largest count first: the whole share has the shorter label.
    let minCount = 1;
    let maxCount = Math.min(items.length, MAX_LINK_ITEM_COUNT);
    let candidateCount = maxCount;
    while (minCount < maxCount) {
        if (fitsQrCode(await createLink(candidateCount))) {
            minCount = candidateCount;
        } else {
            maxCount = candidateCount - 1;
        }
        candidateCount = Math.ceil((minCount + maxCount) / 2);
    }
    return { link: await createLink(minCount), linkItemCount: minCount };
}
