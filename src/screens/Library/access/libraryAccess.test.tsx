import { act, screen } from '@testing-library/react-native';
import { pressButton } from '@dev/testing/interactions';
import { openTab } from '@dev/testing/library';
import { returnToApp, waitForRescan } from '@dev/testing/libraryEvents';
import { advanceTime, createTestPhone, renderApp } from '@dev/testing/renderApp';
import type { LibraryAccess } from '@/services/musicLibrary/MusicLibrary';

function createPhone(access: LibraryAccess) {
    const phone = createTestPhone();
    const { musicLibrary } = phone.services;
    musicLibrary.setSongs([{ title: 'Canopy' }]);
    musicLibrary.setAccess(access);

    async function openLibrary(): Promise<void> {
        await renderApp(phone);
        await pressButton('Library');
    }
    return { phone, musicLibrary, openLibrary };
}

test("an explanation comes before the system's prompt", async () => {
    const { musicLibrary, openLibrary } = createPhone('undetermined');

    await openLibrary();

    expect(screen.getByText('Rate the music on this phone')).toBeOnTheScreen();
    expect(await musicLibrary.getAccess()).toBe('undetermined');
});

test('allowing access lists the songs', async () => {
    await createPhone('undetermined').openLibrary();

    await pressButton('Continue');

    expect(screen.getByText('Canopy')).toBeOnTheScreen();
});

test('refusing access offers "Open Settings"', async () => {
    const { musicLibrary, openLibrary } = createPhone('undetermined');
    musicLibrary.modes.promptAnswer = 'denied';
    const openSettings = jest.spyOn(musicLibrary, 'openSettings');
    await openLibrary();

    await pressButton('Continue');
    await pressButton('Open Settings');

    expect(openSettings).toHaveBeenCalled();
});

test('Playlists offers "Open Settings" while access is denied', async () => {
    await createPhone('denied').openLibrary();

    await openTab('Playlists');

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('access granted in Settings is noticed on return', async () => {
    const { phone, musicLibrary, openLibrary } = createPhone('denied');
    await openLibrary();

    musicLibrary.setAccess('granted');
    await act(() => returnToApp(phone));

    expect(screen.getByText('Canopy')).toBeOnTheScreen();
});

test('a long scan shows its progress', async () => {
    const { musicLibrary, openLibrary } = createPhone('granted');
    musicLibrary.setSongs(Array.from({ length: 2500 }, (_, index) => ({ title: `Song ${index}` })));
    musicLibrary.modes.scans = 'slow';
    await openLibrary();

    await advanceTime(2000);

    expect(screen.getByRole('progressbar', { name: '500 of 2,500 songs' })).toBeOnTheScreen();
});

test('"Try again" repeats a failed scan', async () => {
    const { musicLibrary, openLibrary } = createPhone('granted');
    musicLibrary.modes.scans = 'failing';
    await openLibrary();

    musicLibrary.modes.scans = 'normal';
    await pressButton('Try again');

    expect(screen.getByText('Canopy')).toBeOnTheScreen();
});

test('a failed rescan shows a banner above the songs', async () => {
    const { musicLibrary, openLibrary } = createPhone('granted');
    await openLibrary();

    musicLibrary.modes.scans = 'failing';
    musicLibrary.setSongs([]);
    await act(waitForRescan);

    expect(screen.getByText("Can't read your music library")).toBeOnTheScreen();
    expect(screen.getByText('Canopy')).toBeOnTheScreen();
});
