import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { RENDERED_BYTES_PER_MS, type MidiRefusal } from '@/services/midiRenderer/MidiRenderer';
import { parseMidiReport } from '@/services/midiRenderer/reports';
import { buildRenderMidi, BUILT_IN_BANK_PATH } from './renderMidiCommand';

const thirdPartyDirectory = process.env.STARLING_THIRD_PARTY;
const midiDirectory = `${thirdPartyDirectory}/jazz-soft-test-midi-files/midi`;

const EXPECTED_REFUSALS: Record<string, MidiRefusal> = {
    'test-control-7c-omni-mode-off.mid': 'noNotes',
    'test-control-7d-omni-mode-on.mid': 'noNotes',
    'test-control-7e-mono-mode-on.mid': 'noNotes',
    'test-control-7f-poly-mode-on.mid': 'noNotes',
    'test-empty-file.mid': 'notMidi',
    'test-empty.mid': 'noNotes',
    'test-not-a-midi-file.mid': 'notMidi',
    'test-silence-all-notes-off.mid': 'noNotes',
    'test-silence-end-of-track.mid': 'noNotes',
    'test-silence-text-metaevent.mid': 'noNotes',
    'test-sysex-7e-06-01-id-request.mid': 'noNotes',
    'test-sysex-7e-09-01-gm1-enable.mid': 'noNotes',
    'test-sysex-7e-09-02-gm-disable.mid': 'noNotes',
    'test-sysex-7e-09-03-gm2-enable.mid': 'noNotes',
    'test-syx-7e-06-01-id-request.syx': 'notMidi',
};

function inspectFile(name: string) {
    const commandArguments = ['--inspect-midi', path.join(midiDirectory, name)];
    return parseMidiReport(execFileSync(buildRenderMidi(), commandArguments, { encoding: 'utf8' }));
}

/** Streams the output, because some of the files last almost an hour. */
async function measureRender(name: string) {
    const command = spawn(buildRenderMidi(), [
        '--bank',
        BUILT_IN_BANK_PATH,
        '--output',
        '-',
        path.join(midiDirectory, name),
    ]);
    let byteCount = 0;
    let hasSound = false;
    command.stdout.on('data', (chunk: Buffer) => {
        hasSound ||= chunk.filter((byte) => byte !== 0).length > 1000;
        byteCount += chunk.length;
    });
    const [exitCode] = await once(command, 'close');
    return { exitCode, hasSound, durationMs: byteCount / RENDERED_BYTES_PER_MS };
}

(thirdPartyDirectory ? describe : describe.skip)('the Jazz-Soft test files', () => {
    const names = thirdPartyDirectory ? readdirSync(midiDirectory) : ['every other file'];

    test.each(Object.entries(EXPECTED_REFUSALS))('%s is refused as %s', (name, refusal) => {
        expect(inspectFile(name)).toEqual({ refusal });
    });

    test.each(names.filter((name) => !(name in EXPECTED_REFUSALS)))(
        '%s renders sound for its reported duration',
        async (name) => {
            const { durationMs, ...result } = await measureRender(name);

            expect(result).toEqual({ exitCode: 0, hasSound: true });
            expect(inspectFile(name)).toMatchObject({ info: { durationMs: expect.closeTo(durationMs, -1) } });
        },
    );

    test('the karaoke file has its title and lines', () => {
        const lyrics = expect.arrayContaining([{ timeMs: 0, text: 'Mary was a little lame,' }]);

        expect(inspectFile('test-karaoke-kar.mid')).toMatchObject({
            info: { title: 'Mary Was A Little Lame', lyrics },
        });
    });
});
