import type { HistoryEntry } from '@/domain/history/history';
import type { HistoryChange } from '@/domain/history/historyChange';
import type { ImportedSoundBank } from '@/domain/midi/soundBank';
import type { Queue } from '@/domain/queue/queue';
import { LOVE_VALUES } from '@/domain/ratings/rating';
import { scheduleDefinitionSchema } from '@/domain/schedules/schedule';
import type { CursorEntry } from '@/domain/sync/syncCursor';
import type { DirectoryLocation, WebDavLocation } from '@/domain/sync/syncLocation';
import type { PlayStats } from '@/domain/tracks/playStats';
import { TRACK_FORMATS, type Track, type TrackIdentity } from '@/domain/tracks/track';
import {
    hasFields,
    isArrayOf,
    isBoolean,
    isCount,
    isNullOr,
    isNumber,
    isOneOf,
    isString,
    type FieldGuards,
    type Guard,
} from '@/domain/validation/guards';

export const isStringArray = isArrayOf(isString);

/** It becomes part of the names of sync files. */
export const isDeviceId: Guard = (value) => typeof value === 'string' && /^\w*$/.test(value);

export const IDENTITY_GUARDS: FieldGuards<TrackIdentity> = {
    title: isString,
    artist: isNullOr(isString),
    album: isNullOr(isString),
    durationMs: isNullOr(isNumber),
    catalogId: isNullOr(isString),
};

export const QUEUE_GUARDS: FieldGuards<Queue> = {
    trackIds: isStringArray,
    currentIndex: isCount,
    isShuffled: isBoolean,
    unshuffledTrackIds: isStringArray,
    sourceName: isNullOr(isString),
    playsExcerpts: isBoolean,
};

export const isPlayStats = hasFields<PlayStats>({ playCount: isNumber, lastPlayedAt: isNullOr(isNumber) });

export const isTrack = hasFields<Track>({
    ...IDENTITY_GUARDS,
    id: isString,
    source: isOneOf(['library', 'file', 'midi']),
    durationMs: isNumber,
    format: isNullOr(isOneOf(TRACK_FORMATS)),
    libraryPersistentId: isNullOr(isString),
    fileUri: isNullOr(isString),
    artworkId: isNullOr(isString),
    albumArtist: isNullOr(isString),
    genre: isNullOr(isString),
    year: isNullOr(isNumber),
    discNumber: isNullOr(isNumber),
    trackNumber: isNullOr(isNumber),
    addedAt: isNumber,
    libraryPlayStats: isPlayStats,
    ratingKey: isString,
    originalTitle: isNullOr(isString),
    foldedTitle: isString,
    foldedArtist: isString,
    foldedAlbum: isString,
    searchText: isString,
});

const isLove = isOneOf(LOVE_VALUES);
const isFieldValue: Guard = (value) => isCount(value) || isLove(value);

export const isHistoryChange = hasFields<HistoryChange>({
    ratingKey: isString,
    previous: isFieldValue,
    current: isFieldValue,
    updatedAt: isCount,
});

export const isHistoryEntry = hasFields<HistoryEntry>({
    id: isString,
    origin: isString,
    changedAt: isNumber,
    trackCount: isCount,
    firstTitle: isString,
    firstChange: isHistoryChange,
});

const hasFireTimes = hasFields({ nextFireAt: isNumber, lastPlayedFireAt: isNumber });

export const isSchedule: Guard = (value) =>
    hasFireTimes(value) && scheduleDefinitionSchema.safeParse(value).success;

export const isImportedSoundBank = hasFields<ImportedSoundBank>({
    id: isString,
    name: isString,
    fileUri: isString,
    presetCount: isNumber,
    byteCount: isNumber,
});

export const isCursorEntry = hasFields<CursorEntry>({
    name: isString,
    size: isNumber,
    recordCount: isCount,
    status: isString,
});

const isDirectoryLocation = hasFields<DirectoryLocation>({
    kind: isOneOf(['directory']),
    reference: isString,
    name: isString,
});
const isWebDavLocation = hasFields<WebDavLocation>({
    kind: isOneOf(['webDav']),
    url: isString,
    username: isString,
});

export const isSyncLocation: Guard = (value) => isDirectoryLocation(value) || isWebDavLocation(value);
