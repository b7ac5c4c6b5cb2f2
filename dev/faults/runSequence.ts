import { listValues } from '@/domain/collections/shardedMap';
import { INITIAL_UPDATED_AT } from '@/domain/ratings/rating';
import { readAutomaticBackup } from '@/store/backup/automaticBackups';
import { openStorage } from '@/store/storage/thunks';
import { selectAllTracks } from '@/store/tracks/selectors';
import { createRandom } from '../demo/createRandom';
import { PUSH_DEADLINE_MS } from '../testing/sync';
import { FAULTS } from './FaultInjector';
import { listViolations } from './invariants';
import { RatingModel } from './RatingModel';
import type { Launch, Sequence } from './sequence';
import { SimulatedPhone } from './SimulatedPhone';
import { INITIAL_STARS, LIBRARY_SONGS } from './songs';
import { USER_ACTIONS } from './userActions';

const STEP_COUNT = 40;
const START_TIME = 1_800_000_000_000;
const FAULT_PROBABILITY = 0.3;
const FAULTY_LAUNCH_PROBABILITY = 0.4;
const STORAGE_LOSS_PROBABILITY = 0.05;
const IDLE_PROBABILITY = 0.25;
const PAUSES_MS = [1, 1, 5, 30, 200, 1500];

function armRandomFault({ injector, random }: Launch): void {
    injector.armFault(random.pickItem(FAULTS), random.nextInteger(0, random.pickItem([1, 5, 25])));
}

/** Of the ratings that storage has lost, the model then requires only what the automatic backup has. */
async function recordLostRatings(
    { phone, model, knownTracks }: Sequence,
    isLost: (title: string) => boolean,
) {
    const backup = await readAutomaticBackup(phone.services.fileSystem, phone.services.logger);
    model.recordCorruption([...knownTracks.keys()].filter(isLost));
    model.requireRatings(backup?.ratings.filter(({ title }) => isLost(title)) ?? []);
}

async function recordLostRows(sequence: Sequence): Promise<void> {
    const rows = sequence.phone.takeLostRows();
    if (rows.length > 0) {
        await recordLostRatings(sequence, (title) =>
            rows.some(({ key, intactText }) => key.startsWith('ratings/') && intactText.includes(title)),
        );
    }
}

async function endLaunch(launch: Launch): Promise<void> {
    const { phone, model, random, runningDeletions } = launch;
    phone.killApp();
    await jest.advanceTimersByTimeAsync(1);
    for (const [track, { removesRating }] of runningDeletions) {
        if (removesRating) {
            model.allowDeletion(track.title, Date.now());
        }
    }

    if (random.nextFraction() < STORAGE_LOSS_PROBABILITY) {
        phone.logEvent('lose all rows');
        await phone.clearStorage();
        await recordLostRatings(launch, () => true);
    }
}

function startLaunch(sequence: Sequence): Launch {
    const { phone, model, knownTracks } = sequence;
    const { store, injector } = phone.startApp();
    store.subscribe(() => {
        for (const track of injector.isKilled ? [] : selectAllTracks(store.getState())) {
            knownTracks.set(track.title, track);
            model.recordImport(track.title);
        }
    });
    return { ...sequence, store, injector, runningDeletions: new Map(), userRatings: [] };
}

async function runCheckedLaunch(sequence: Sequence): Promise<Launch> {
    const { phone } = sequence;
    phone.logEvent('checked launch');
    phone.freeDisk();
    phone.services.network.setOnline(true);
    phone.services.musicLibrary.modes.scans = 'normal';
    const launch = startLaunch(sequence);
    await phone.waitUntilIdle();
    await jest.advanceTimersByTimeAsync(PUSH_DEADLINE_MS);
    await recordLostRows(sequence);

    const violations = listViolations(launch);
    if (violations.length > 0) {
        throw new Error([...violations, 'Events:', ...phone.eventLog].join('\n'));
    }
    return launch;
}

/** The user acts while this launch is still recovering, scanning and syncing. */
function startFaultyLaunch(sequence: Sequence): Launch {
    const { phone, random } = sequence;
    const scanMode = random.pickItem(['normal', 'slow', 'failing'] as const);
    phone.logEvent(`faulty launch with a ${scanMode} scan`);
    phone.services.musicLibrary.modes.scans = scanMode;
    const launch = startLaunch(sequence);
    armRandomFault(launch);
    return launch;
}

async function runStep(launch: Launch): Promise<void> {
    const { phone, model, random, store, injector } = launch;
    if (store.getState().storage.status === 'open') {
        if (random.nextFraction() < FAULT_PROBABILITY) {
            armRandomFault(launch);
        }
        const action = random.pickItem(USER_ACTIONS);
        phone.logEvent(action.name);
        action(launch);
    } else {
        store.dispatch(openStorage());
    }

    if (random.nextFraction() >= IDLE_PROBABILITY) {
        await jest.advanceTimersByTimeAsync(random.pickItem(PAUSES_MS));
        return;
    }
    const shownRatings = [...listValues(store.getState().ratings), ...launch.userRatings];
    await phone.waitUntilIdle();
    // To the user, a rating is stored when no error appears.
    if (!injector.isKilled && !store.getState().storage.hasWriteError) {
        model.requireRatings(shownRatings);
    }
}

function createSequence(seed: number): Sequence {
    const random = createRandom(seed);
    const platform = seed % 2 === 0 ? 'android' : 'ios';
    const phone = new SimulatedPhone(platform, random);
    jest.setSystemTime(START_TIME);
    phone.services.musicLibrary.setSongs(LIBRARY_SONGS[platform]);
    const model = new RatingModel();
    for (const [title, stars] of Object.entries(INITIAL_STARS)) {
        model.recordChange(title, { stars }, INITIAL_UPDATED_AT);
    }
    return { random, phone, model, knownTracks: new Map() };
}

/** Runs random user actions with faults. Rejects, with the events so far, if a restart breaks an invariant. */
export async function runSequence(seed: number): Promise<void> {
    const sequence = createSequence(seed);
    let launch = await runCheckedLaunch(sequence);
    for (let step = 0; step < STEP_COUNT; step++) {
        await runStep(launch);
        await recordLostRows(sequence);
        if (launch.injector.isKilled) {
            await endLaunch(launch);
            const hasFault = sequence.random.nextFraction() < FAULTY_LAUNCH_PROBABILITY;
            launch = hasFault ? startFaultyLaunch(sequence) : await runCheckedLaunch(sequence);
        }
    }
    await endLaunch(launch);
    await runCheckedLaunch(sequence);
}
