import { useDeferredValue, useMemo } from 'react';
import styled from 'styled-components/native';
import { Column } from '@/components/Layout';
import { useSmartPlaylistRows } from '@/components/playlists/useSmartPlaylistRows';
import { TrackRow } from '@/components/tracks/TrackRow';
import { Caption, Heading } from '@/components/Typography';
import { getPreviewCriteria, type CriteriaDraft } from '@/domain/smartPlaylists/draft';
import { t } from '@/i18n';
import { useAppDispatch } from '@/store/hooks';
import { playTracks } from '@/store/queue/thunks';
import { PAGE_MARGIN } from '@/theme';

const MAX_ROW_COUNT = 10;

/** Track rows bring their own page margins. */
const Rows = styled.View`
    margin: 0 -${PAGE_MARGIN}px;
`;

/** The live count and the first tracks of the playlist that `draft` describes. */
export function MatchPreview({ draft, name }: { draft: CriteriaDraft; name: string }) {
    const dispatch = useAppDispatch();
    const deferredDraft = useDeferredValue(draft);
    const criteria = useMemo(() => getPreviewCriteria(deferredDraft), [deferredDraft]);
    const { tracks, rows, isSorting } = useSmartPlaylistRows(criteria);
    const sourceName = name.trim() || t('playlists.editor.title');

    if (isSorting && rows.length === 0) {
        return null;
    }
    return (
        <Column $gap={6}>
            <Heading role="heading" accessibilityLiveRegion="polite">
                {t('playlists.smart.matchCount', { count: tracks.length })}
            </Heading>
            <Rows>
                {rows.slice(0, MAX_ROW_COUNT).map((track, startIndex) => (
                    <TrackRow
                        key={track.id}
                        track={track}
                        onPress={() => dispatch(playTracks(rows, { sourceName, startIndex }))}
                    />
                ))}
            </Rows>
            {rows.length > MAX_ROW_COUNT && (
                <Caption $isCentered>
                    {t('playlists.editor.moreTracks', { count: rows.length - MAX_ROW_COUNT })}
                </Caption>
            )}
        </Column>
    );
}
