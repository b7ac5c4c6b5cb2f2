import { useEffect, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { processInChunks, yieldToEventLoop } from '@/domain/async/processInChunks';
import { EMPTY_RATING_SUMMARY, summarizeRatings, type RatingSummary } from '@/domain/browse/ratingSummary';
import type { Track } from '@/domain/tracks/track';
import { createTrackLookup, selectLookupState } from '@/store/browse/trackLookups';
import { createSingleEntrySelector } from '@/store/createSingleEntrySelector';
import { useAppSelector } from '@/store/hooks';

/** Summarizing more tracks than this during a tap would delay it. */
const MAX_IMMEDIATE_TRACK_COUNT = 200;

function useImmediateSummary(tracks: readonly Track[] | null): RatingSummary | null {
    const selectSummary = useMemo(
        () =>
            createSingleEntrySelector(
                [selectLookupState],
                (state) => tracks && summarizeRatings(tracks, createTrackLookup(state)),
            ),
        [tracks],
    );
    return useAppSelector(selectSummary, shallowEqual);
}

function useChunkedSummary(tracks: readonly Track[] | null): RatingSummary | null {
    const lookupState = useAppSelector((state) => tracks && selectLookupState(state));
    const [result, setResult] = useState<{ tracks: readonly Track[]; summary: RatingSummary }>();

    useEffect(() => {
        if (!tracks || !lookupState) {
            return;
        }
        let isCurrent = true;
        let summary = EMPTY_RATING_SUMMARY;
        const addChunk = (chunk: Track[]) => {
            if (isCurrent) {
                summary = summarizeRatings(chunk, createTrackLookup(lookupState), summary);
            }
        };
        yieldToEventLoop()
            .then(() => processInChunks(tracks, addChunk))
            .then(() => isCurrent && setResult({ tracks, summary }));
        return () => {
            isCurrent = false;
        };
    }, [tracks, lookupState]);

    // A recycled list row still holds the result for its previous tracks.
    return result?.tracks === tracks ? result.summary : null;
}

/** Follows the ratings of `tracks`. Returns `null` until a long list has been summarized for the first time. */
export function useRatingSummary(tracks: readonly Track[]): RatingSummary | null {
    const isShort = tracks.length <= MAX_IMMEDIATE_TRACK_COUNT;
    const immediateSummary = useImmediateSummary(isShort ? tracks : null);
    const chunkedSummary = useChunkedSummary(isShort ? null : tracks);
    return immediateSummary ?? chunkedSummary;
}
