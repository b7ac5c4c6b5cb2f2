function repeatShape(count: number, drawShape: (index: number) => string): string {
    return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

/** Returns the data URL of a 100-unit square drawing. */
function createCoverUrl(background: string, ...shapes: string[]): string {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="800" viewBox="0 0 100 100"><rect width="100" height="100" fill="${background}"/>${shapes.join('')}</svg>`;
    return `data:image/svg+xml;base64,${btoa(svg)}`;
}

export const COVER_URLS = {
    sunset: createCoverUrl(
        'url(#sky)',
        '<linearGradient id="sky" x2="0" y2="0.64"><stop stop-color="#2B2D6E"/><stop offset="0.58" stop-color="#F0566A"/><stop offset="1" stop-color="#FFB36B"/></linearGradient>',
        '<circle cx="50" cy="58" r="19" fill="#FFE3A3"/><rect y="64" width="100" height="36" fill="#17204D"/>',
        repeatShape(
            7,
            (index) =>
                `<rect x="${32 + index * 2.2}" y="${67 + index * 4.2}" width="${36 - index * 4.4}" height="1.3" rx="0.65" fill="#FFB36B"/>`,
        ),
    ),
    rings: createCoverUrl(
        '#0E4B43',
        repeatShape(
            9,
            (index) =>
                `<circle cx="68" cy="66" r="${7 + index * 7.2}" fill="none" stroke="#BFEBC8" stroke-width="${2.6 - index * 0.25}"/>`,
        ),
    ),
    arch: createCoverUrl(
        '#F0E6D3',
        '<path d="M18 100V52a32 32 0 0 1 64 0v48z" fill="#D6452B"/><path d="M35 100V52a15 15 0 0 1 30 0v48z" fill="#1D1B19"/>',
    ),
    waves: createCoverUrl(
        '#1546D8',
        repeatShape(
            7,
            (index) =>
                `<path d="M-4 ${33 + index * 11}q27 -20 54 -2t54 -2" fill="none" stroke="#FFF" stroke-width="${0.9 + index * 0.8}"/>`,
        ),
    ),
    peaks: createCoverUrl(
        '#F6C7D3',
        '<circle cx="74" cy="26" r="10" fill="#FFF"/><path d="M-6 100L36 36l42 64z" fill="#5B2A6B"/><path d="M38 100L70 54l36 46z" fill="#A2478B"/>',
    ),
    dots: createCoverUrl(
        '#181818',
        repeatShape(
            25,
            (index) =>
                `<circle cx="${18 + (index % 5) * 16}" cy="${18 + Math.floor(index / 5) * 16}" r="${1.5 + ((index * 7) % 11) * 0.52}" fill="#E8F25A"/>`,
        ),
    ),
    moon: createCoverUrl(
        '#141B3C',
        '<circle cx="62" cy="32" r="17" fill="#FFF3D6"/><circle cx="70" cy="27" r="15" fill="#141B3C"/>',
        repeatShape(
            10,
            (index) =>
                `<rect x="${index * 10 + 1}" y="${60 + ((index * 13) % 27)}" width="8" height="40" fill="${index % 3 ? '#34408A' : '#FF7A66'}"/>`,
        ),
    ),
};
