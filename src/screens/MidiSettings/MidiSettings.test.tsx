import { act, screen } from '@testing-library/react-native';
import { compareAudio } from '@dev/midi/fidelity/compareAudio';
import { measurePeak, readWav } from '@dev/midi/fidelity/readWav';
import type { TestDevice } from '@dev/testing/createTestDevice';
import { importFiles, setNextPick } from '@dev/testing/importFiles';
import { getStarControl, pressButton, pressStar } from '@dev/testing/interactions';
import { createMidiFile, readLoadedAudio, suspendRenders } from '@dev/testing/midi';
import { createTestPhone, renderApp, runEvent } from '@dev/testing/renderApp';
import { playAllTracks } from '@dev/testing/tracks';

async function renderWithMidiFile() {
    const phone = createTestPhone();
    const store = await renderApp(phone);
    await act(() => importFiles(phone, store, [createMidiFile('Etude', 6)]));
    return { phone, store };
}

async function openMidiSettings(): Promise<void> {
    await pressButton('Settings');
    await pressButton('MIDI sound bank');
}

function importBank(phone: TestDevice, fixtureName: string): Promise<void> {
    setNextPick(phone, [`midi/${fixtureName}`]);
    return pressButton('Import sound bank');
}

test('acceptance 8: MIDI is rendered with the imported bank, and with the built-in one after its deletion', async () => {
    const { phone, store } = await renderWithMidiFile();
    await openMidiSettings();
    await importBank(phone, 'sine.sf2');
    expect(screen.getByRole('radio', { name: 'sine' })).toBeChecked();

    await runEvent(() => playAllTracks(store));
    const importedBankAudio = readWav(await readLoadedAudio(phone));
    await pressButton('Delete sine');
    await pressButton('Delete');
    const builtInBankAudio = readWav(await readLoadedAudio(phone));

    expect(screen.getByText('Deleted sine. Using the built-in sound bank.')).toBeOnTheScreen();
    expect(phone.services.player.state.isPlaying).toBe(true);
    expect(measurePeak(importedBankAudio)).toBeGreaterThan(0.02);
    expect(measurePeak(builtInBankAudio)).toBeGreaterThan(0.02);
    expect(compareAudio(importedBankAudio, builtInBankAudio).melMeanErrorDb).toBeGreaterThan(10);
});

describe('MIDI Settings', () => {
    let phone: TestDevice;

    beforeEach(async () => {
        phone = createTestPhone();
        await renderApp(phone);
        await openMidiSettings();
    });

    test('the built-in bank is selected at first, and cannot be deleted', () => {
        expect(screen.getByRole('radio', { name: 'General MIDI' })).toBeChecked();
        expect(screen.queryByRole('button', { name: /^Delete/ })).toBeNull();
    });

    test('tapping a bank selects it', async () => {
        await importBank(phone, 'sine.sf2');

        await pressButton('General MIDI', 'radio');

        expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('General MIDI');
    });

    test('Settings names the selected bank', async () => {
        await importBank(phone, 'sine.sf2');

        await pressButton('Back');

        expect(screen.getByRole('button', { name: 'MIDI sound bank' })).toHaveAccessibilityValue({
            text: 'sine',
        });
    });

    test('an SF3 bank is refused with the reason', async () => {
        await importBank(phone, 'compressed.sf3');

        expect(screen.getByText("Couldn't import compressed.sf3")).toBeOnTheScreen();
        expect(screen.getByText(/Compressed SoundFonts \(SF3\) aren't supported/)).toBeOnTheScreen();
    });

    test.each(['Stop the preview of General MIDI', 'Back'])('"%s" stops a preview', async (buttonName) => {
        await pressButton('Preview General MIDI');
        expect(phone.services.player.state.isPlaying).toBe(true);

        await pressButton(buttonName);

        expect(phone.services.player.state.isPlaying).toBe(false);
    });
});

describe('Now Playing, while a MIDI track is rendered', () => {
    async function startSuspendedRender() {
        const { phone, store } = await renderWithMidiFile();
        const renders = suspendRenders(phone);
        await runEvent(() => playAllTracks(store));
        return renders;
    }

    test('shows the progress, and then the seek bar', async () => {
        const { resumeRenders } = await startSuspendedRender();
        expect(screen.getByRole('progressbar', { name: 'Preparing…' })).toHaveAccessibilityValue({ now: 40 });

        await runEvent(resumeRenders);

        expect(screen.getByRole('adjustable', { name: 'Playback position' })).toBeOnTheScreen();
    });

    test('the track can be rated', async () => {
        await startSuspendedRender();

        await pressStar('Etude', 5);

        expect(getStarControl('Etude')).toHaveAccessibilityValue({ text: '5 stars' });
    });
});
