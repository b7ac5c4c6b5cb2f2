import { assertLrcFileSize, ImportRefusedError } from '../files/importRefusal';
import { readAllBytes, type ReadableFile } from '../files/readableFile';
import { decodeText } from '../text/decodeText';
import { parseLrc } from './parseLrc';

function decodeLrcBytes(bytes: Uint8Array): string {
    try {
        return decodeText(bytes);
    } catch {
        throw new ImportRefusedError('lrcEncoding');
    }
}

/** Resolves with the text of an .lrc file. Rejects with `ImportRefusedError` if it holds no readable lyrics. */
export async function readLrcText(file: ReadableFile): Promise<string> {
    assertLrcFileSize(file.size);
    const text = decodeLrcBytes(await readAllBytes(file));
    // UTF-16 without a byte order mark can be valid UTF-8, with a NUL beside each letter.
    if (text.includes('\0')) {
        throw new ImportRefusedError('lrcEncoding');
    }
    if (parseLrc(text).lines.every((line) => line.text === '')) {
        throw new ImportRefusedError('lrcEmpty');
    }
    return text;
}
