import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { createDemoMidi } from '../demo/demoMidi';
import { readFixture } from '../testing/fixtures';
import { buildRenderMidi, BUILT_IN_BANK_PATH, withArgumentFiles } from './renderMidiCommand';

function runRenderMidi(...commandArguments: string[]) {
    return spawnSync(buildRenderMidi(), commandArguments, { encoding: 'utf8' });
}

test('missing arguments print the usage', () => {
    expect(runRenderMidi('song.mid')).toMatchObject({ status: 2, stderr: expect.stringContaining('Usage:') });
});

test('a refused bank is reported, and no output is created', () =>
    withArgumentFiles(
        [readFixture('midi', 'compressed.sf3'), createDemoMidi()],
        ([bankPath = '', midiPath = '']) => {
            const result = runRenderMidi('--bank', bankPath, '--output', `${midiPath}.wav`, midiPath);

            expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('majorVersion 3') });
            expect(existsSync(`${midiPath}.wav`)).toBe(false);
        },
    ));

test('the output never overwrites an input', () =>
    withArgumentFiles([createDemoMidi()], ([midiPath = '']) => {
        const result = runRenderMidi('--bank', BUILT_IN_BANK_PATH, '--output', midiPath, midiPath);

        expect(result.status).toBe(1);
        expect(new Uint8Array(readFileSync(midiPath))).toEqual(createDemoMidi());
    }));
