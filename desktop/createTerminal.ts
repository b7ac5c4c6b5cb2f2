import { createInterface } from 'node:readline/promises';
import { Writable } from 'node:stream';

export const PASSWORD_VARIABLE = 'STARLING_WEBDAV_PASSWORD';

const CLEAR_LINE = '\r\x1b[K';

export interface Terminal {
    printLine(text: string): void;
    printError(text: string): void;
    /** Shows `label` with a percentage until the next output. `fraction` is from 0 to 1. */
    showProgress(label: string, fraction: number): void;
    readPassword(): Promise<string>;
}

/** A title can hold escape sequences, which a terminal would execute. */
function replaceControlCharacters(text: string): string {
    return text.replace(/\p{Cc}/gu, ' ');
}

async function promptForPassword(): Promise<string> {
    if (!process.stdin.isTTY) {
        throw new Error(`Set ${PASSWORD_VARIABLE}, or run the command in a terminal to type the password.`);
    }
    const mutedOutput = new Writable({ write: (_chunk, _encoding, callback) => callback() });
    const prompt = createInterface({ input: process.stdin, output: mutedOutput, terminal: true });
    const controller = new AbortController();
    // Ctrl+C and Ctrl+D close the prompt without settling its question.
    prompt.once('close', () => controller.abort());
    process.stderr.write('WebDAV password: ');
    try {
        return await prompt.question('', { signal: controller.signal });
    } finally {
        prompt.close();
        process.stderr.write('\n');
    }
}

export function createTerminal(): Terminal {
    let progressText = '';

    function setProgressText(text: string): void {
        if (process.stderr.isTTY && text !== progressText) {
            process.stderr.write(CLEAR_LINE + text);
            progressText = text;
        }
    }

    function writeLine(stream: NodeJS.WriteStream, text: string): void {
        setProgressText('');
        stream.write(`${replaceControlCharacters(text)}\n`);
    }

    return {
        printLine: (text) => writeLine(process.stdout, text),
        printError: (text) => writeLine(process.stderr, text),
        showProgress: (label, fraction) => setProgressText(`${label} ${Math.floor(fraction * 100)}%`),
        readPassword: async () => process.env[PASSWORD_VARIABLE] ?? promptForPassword(),
    };
}
