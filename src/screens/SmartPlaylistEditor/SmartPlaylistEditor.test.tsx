import { screen, within } from '@testing-library/react-native';
import {
    choosePickerOption,
    pressButton,
    pressElement,
    pressStar,
    typeText,
} from '@dev/testing/interactions';
import { addImportedTrack, getRowTitles, openTab, rateTracks, renderLibrary } from '@dev/testing/library';

/** Opens the editor on a new playlist, whose one rule is "Stars at least 4". */
async function renderEditor() {
    const app = await renderLibrary();
    await openTab('Playlists');
    await pressButton('New');
    await pressButton('New smart playlist');
    return app;
}

function pressRuleStar(position: number): Promise<void> {
    return pressElement(
        within(screen.getByRole('adjustable', { name: 'Value of rule 1' })).getByTestId(`star-${position}`),
    );
}

test('acceptance 9: a file rated 5 appears in a smart playlist with stars ≥ 4 and source both', async () => {
    const { store } = await renderEditor();
    await addImportedTrack(store, 'Field Recording');
    await typeText('Name', 'Favorites');
    await pressButton('Both', 'radio');
    await pressButton('Save');
    await pressButton('Favorites');
    expect(screen.getByText('No tracks match these rules')).toBeOnTheScreen();

    await openTab('Files');
    await pressStar('Field Recording', 5);

    await openTab('Playlists');
    expect(screen.getByText('At least 4 stars')).toBeOnTheScreen();
    expect(getRowTitles()).toEqual(['Field Recording']);
});

test('Save stores every choice', async () => {
    const { store } = await renderEditor();
    await typeText('Name', ' Stale files ');
    await pressButton('Files', 'radio');
    await pressButton('Match any', 'radio');
    await choosePickerOption('Field of rule 1', 'Played');
    await choosePickerOption('Condition of rule 1', 'not in the last');
    await typeText('Value of rule 1', '14');
    await pressButton('Add rule');
    await choosePickerOption('Field of rule 2', 'Format');
    await choosePickerOption('Value of rule 2', 'MIDI');
    await choosePickerOption('Sort by', 'Last played');
    await typeText('Limit', '25');

    await pressButton('Save');

    expect(Object.values(store.getState().smartPlaylists)).toMatchObject([
        {
            name: 'Stale files',
            source: 'files',
            match: 'any',
            sort: 'lastPlayed',
            limit: 25,
            rules: [
                { field: 'lastPlayedAt', op: 'notWithinDays', value: 14 },
                { field: 'format', op: 'eq', value: 'mid' },
            ],
        },
    ]);
});

describe('the live count', () => {
    test('follows a rule', async () => {
        const { store } = await renderEditor();
        await rateTracks(store, { Canopy: { stars: 5 }, Glaze: { stars: 2 } });
        expect(screen.getByText('1 track matches')).toBeOnTheScreen();

        await pressRuleStar(2);

        expect(screen.getByText('2 tracks match')).toBeOnTheScreen();
    });

    test('follows the limit', async () => {
        await renderEditor();
        await pressButton('Remove rule 1');

        await typeText('Limit', '2');

        expect(screen.getByText('2 tracks match')).toBeOnTheScreen();
    });
});

describe('Save is refused', () => {
    test('without a name', async () => {
        await renderEditor();

        await pressButton('Save');

        expect(screen.getByText('Give the playlist a name.')).toBeOnTheScreen();
    });

    test('with a rule that has no value', async () => {
        await renderEditor();
        await typeText('Name', 'Mix');
        await pressButton('Add rule');

        await pressButton('Save');

        expect(screen.getByText('Enter the text to look for.')).toBeOnTheScreen();
    });

    test('with a limit above 1,000', async () => {
        await renderEditor();
        await typeText('Name', 'Mix');
        await typeText('Limit', '1001');

        await pressButton('Save');

        expect(screen.getByText('Enter a number from 1 to 1,000, or leave it empty.')).toBeOnTheScreen();
    });
});

test('dislike is not offered while sync is off', async () => {
    await renderEditor();

    await choosePickerOption('Field of rule 1', 'Heart');
    await choosePickerOption('Value of rule 1', 'Not set');

    await expect(choosePickerOption('Value of rule 1', 'Disliked')).rejects.toThrow('Disliked');
});

test('Cancel asks before it discards edits', async () => {
    await renderEditor();
    await pressRuleStar(2);

    await pressButton('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
