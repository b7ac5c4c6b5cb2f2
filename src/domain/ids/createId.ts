const ID_LENGTH = 12;
const RADIX = 36;

/** Returns 12 random lower-case letters and digits: unique, but not a secret. */
export function createId(): string {
    return Array.from({ length: ID_LENGTH }, () => Math.floor(Math.random() * RADIX).toString(RADIX)).join(
        '',
    );
}
