import { ALBUM_SORTS, ARTIST_SORTS, RATING_FILTERS, SONG_SORTS } from '@/domain/browse/listOptions';
import { SOURCE_FILTERS } from '@/domain/browse/sourceFilter';
import { userPlaylistSchema } from '@/domain/playlists/userPlaylist';
import { isPortableRating } from '@/domain/ratings/portableRating';
import { APPEARANCES, AUTOPLAY_MODES, RATING_SOURCES } from '@/domain/settings/settings';
import { isSharedItem } from '@/domain/sharing/share';
import { smartPlaylistSchema } from '@/domain/smartPlaylists/smartPlaylist';
import {
    hasFields,
    isArrayOf,
    isBoolean,
    isCount,
    isNullOr,
    isNumber,
    isOneOf,
    isRecord,
    isString,
    type FieldGuards,
    type Guard,
} from '@/domain/validation/guards';
import type { SalvageRow } from '../persistence/readStoredState';
import type { PersistedSliceName } from '../rootReducer';
import type { RootState } from '../types';
import {
    IDENTITY_GUARDS,
    isCursorEntry,
    isDeviceId,
    isHistoryChange,
    isHistoryEntry,
    isImportedSoundBank,
    isPlayStats,
    isSchedule,
    isStringArray,
    isSyncLocation,
    isTrack,
    QUEUE_GUARDS,
} from './storedShapes';

/** A `SalvageRow` for one slice. */
type SliceValidator = (entryKey: string, value: unknown) => unknown;

function validateEntries(guard: Guard): SliceValidator {
    return (_entryKey, value) => (guard(value) ? value : undefined);
}

/** An entry key such as `page:3` has the guard of its prefix. */
function validateFields<Slice>(guards: FieldGuards<Slice>): SliceValidator {
    const guardsByName = new Map<string | undefined, Guard>(Object.entries(guards));
    return (entryKey, value) => (guardsByName.get(entryKey.split(':')[0])?.(value) ? value : undefined);
}

/** A malformed record is dropped alone, not with the hundreds that share its shard. */
function validateShards(isValid: (record: unknown, key: string) => boolean): SliceValidator {
    return (_entryKey, shard) => {
        if (!isRecord(shard)) {
            return undefined;
        }
        return Object.keys(shard).every((key) => isValid(shard[key], key))
            ? shard
            : Object.fromEntries(Object.entries(shard).filter(([key, record]) => isValid(record, key)));
    };
}

const SLICE_VALIDATORS: Record<string, SliceValidator> = {
    browse: validateFields<RootState['browse']>({
        songSort: isOneOf(SONG_SORTS),
        albumSort: isOneOf(ALBUM_SORTS),
        artistSort: isOneOf(ARTIST_SORTS),
        ratingFilter: isOneOf(RATING_FILTERS),
        source: isOneOf(SOURCE_FILTERS),
    }),
    history: validateFields({
        pageCount: isCount,
        page: isArrayOf(isHistoryEntry),
        changes: isArrayOf(isHistoryChange),
    }),
    importedTracks: validateShards(isTrack),
    libraryStars: validateShards(isCount),
    lyrics: validateFields({
        cacheEntries: isArrayOf(hasFields({ trackId: isString, fetchedAt: isNumber })),
        lrc: isStringArray,
        online: isStringArray,
        rejected: isBoolean,
    }),
    playlists: validateEntries((value) => userPlaylistSchema.safeParse(value).success),
    playlistTracks: validateEntries(isStringArray),
    playStats: validateShards(isPlayStats),
    queue: validateFields<RootState['queue']>({
        ...QUEUE_GUARDS,
        repeatMode: isOneOf(['off', 'all', 'one']),
        savedPositionMs: isNumber,
        libraryTracks: isArrayOf(isTrack),
    }),
    ratings: validateShards((rating, key) => isPortableRating(rating) && rating.trackId === key),
    recovery: validateFields({
        isPending: isBoolean,
        isBackupStale: isBoolean,
        lastBackupAt: isNullOr(isNumber),
        unresolvedReferences: isArrayOf(hasFields({ ...IDENTITY_GUARDS, id: isString })),
    }),
    schedules: validateFields<RootState['schedules']>({ items: isArrayOf(isSchedule) }),
    settings: validateFields<RootState['settings']>({
        autoplay: isOneOf(AUTOPLAY_MODES),
        appearance: isOneOf(APPEARANCES),
        ratingSource: isOneOf(RATING_SOURCES),
        writeToLibrary: isBoolean,
        findLyricsAutomatically: isBoolean,
        syncEnabled: isBoolean,
        deviceId: isDeviceId,
    }),
    sharedListItems: validateEntries(isArrayOf(isSharedItem)),
    sharedLists: validateEntries(hasFields({ id: isString, label: isString, receivedAt: isNumber })),
    smartPlaylists: validateEntries((value) => smartPlaylistSchema.safeParse(value).success),
    soundBanks: validateFields<RootState['soundBanks']>({
        importedBanks: isArrayOf(isImportedSoundBank),
        selectedBankId: isNullOr(isString),
    }),
    suspendedQueue: validateFields<RootState['suspendedQueue']>({
        ...QUEUE_GUARDS,
        positionMs: isNumber,
        wasPlaying: isBoolean,
    }),
    sync: validateFields<RootState['sync']>({
        location: isNullOr(isSyncLocation),
        cursor: isArrayOf(isCursorEntry),
        lastTransferAt: isNullOr(isNumber),
        needsFullMerge: isBoolean,
    }),
    tombstones: validateShards(isNumber),
    unreadableFiles: validateFields<RootState['unreadableFiles']>({
        files: isArrayOf(hasFields({ name: isString, refusal: isString })),
    }),
    watchFiles: validateFields<RootState['watchFiles']>({ trackIds: isStringArray }),
} satisfies Record<PersistedSliceName, SliceValidator>;

/** Checks a row against the current storage version. A row that parses can still have the wrong shape. */
export const salvageRow: SalvageRow = ({ sliceName, entryKey }, value) =>
    SLICE_VALIDATORS[sliceName]?.(entryKey, value);
