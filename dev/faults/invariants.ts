import { listValues } from '@/domain/collections/shardedMap';
import { isNewerThanIndex } from '@/domain/sync/ratingIndex';
import { TEMPORARY_DIRECTORY } from '@/services/fileSystem/FileSystem';
import { AUDIO_DIRECTORY } from '@/store/fileImport/storedFiles';
import { selectHasStarted } from '@/store/lifecycle/slice';
import { selectShownRating } from '@/store/ratings/selectors';
import { selectActiveLocation } from '@/store/sync/selectors';
import { selectImportedTracks } from '@/store/tracks/selectors';
import { getCloudRatings } from '../testing/sync';
import type { Launch } from './sequence';

function listFileViolations({ store, phone }: Launch): string[] {
    const paths = phone.services.fileSystem.listAllPaths();
    const trackPaths = selectImportedTracks(store.getState()).map(({ fileUri }) => fileUri ?? '');
    return [
        ...trackPaths.filter((path) => !paths.includes(path)).map((path) => `A track lacks its file ${path}`),
        ...paths
            .filter((path) => path.startsWith(`${AUDIO_DIRECTORY}/`) && !trackPaths.includes(path))
            .map((path) => `No track has the file ${path}`),
        ...paths
            .filter((path) => path.startsWith(`${TEMPORARY_DIRECTORY}/`))
            .map((path) => `The temporary file ${path} is left`),
    ];
}

function listRatingViolations({ store, phone, model, knownTracks }: Launch): string[] {
    const state = store.getState();
    const violations: string[] = [];
    if (selectActiveLocation(state)) {
        const cloudRatings = getCloudRatings(phone.services.cloud.directory);
        model.requireRatings(cloudRatings.values());
        const unpushedRatings = listValues(state.ratings).filter((rating) =>
            isNewerThanIndex(rating, cloudRatings),
        );
        violations.push(...unpushedRatings.map(({ title }) => `The cloud lacks the rating of ${title}`));
    }
    return violations.concat(
        model.listViolations((title) => selectShownRating(state, knownTracks.get(title)?.ratingKey ?? '')),
    );
}

/** Checks a launch that had no fault, once it is idle. */
export function listViolations(launch: Launch): string[] {
    if (!selectHasStarted(launch.store.getState())) {
        return ['The app did not start'];
    }
    // An injected fault is logged too, but never as one of these.
    const bugMessages = launch.phone.services.logger.messages.filter((message) =>
        /(Type|Range|Zod)Error/.test(message),
    );
    return [...bugMessages, ...listRatingViolations(launch), ...listFileViolations(launch)];
}
