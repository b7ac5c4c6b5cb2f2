import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { TextButton } from '@/components/buttons/TextButton';
import { Fill, Row } from '@/components/Layout';
import { LIST_PROPS } from '@/components/lists/listProps';
import { BodyText, StrongCaption } from '@/components/Typography';
import { listMatchedTracks, type ItemMatch, type ShareComparison } from '@/domain/sharing/compareShare';
import type { Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { useAppDispatch } from '@/store/hooks';
import { playTracks } from '@/store/queue/thunks';
import { MIN_TOUCH_SIZE, PAGE_MARGIN } from '@/theme';
import { ComparisonSummary, type FilterName } from './ComparisonSummary';
import { FoundItemRow, MissingItemRow } from './ItemRows';

interface ComparisonListProps extends Partial<FlashListProps<ItemMatch>> {
    comparison: ShareComparison;
    header: ReactNode;
    /** Names the queue when a row plays. */
    sourceName: string;
    onPlay?: () => void;
}

const HeadingRow = styled(Row)`
    min-height: ${MIN_TOUCH_SIZE}px;
    padding: 0 4px 0 ${PAGE_MARGIN}px;
`;

const EmptyNote = styled(BodyText)`
    padding: 0 ${PAGE_MARGIN}px;
`;

function FilterHeading({ name, onClear }: { name: FilterName | undefined; onClear: () => void }) {
    return (
        <HeadingRow>
            <Fill>
                <StrongCaption role="heading">
                    {t(`sharing.comparison.headings.${name ?? 'all'}`)}
                </StrongCaption>
            </Fill>
            {name && <TextButton title={t('sharing.comparison.showAll')} onPress={onClear} />}
        </HeadingRow>
    );
}

/** The items of a share beside the user's own ratings, below a summary that filters them. */
export function ComparisonList({
    comparison,
    header,
    sourceName,
    onPlay,
    ...listProps
}: ComparisonListProps) {
    const dispatch = useAppDispatch();
    // A filter keeps the rows that it had when it was chosen, so that rating a track never removes its row.
    const [filter, setFilter] = useState<{ name: FilterName; matches: ItemMatch[] }>();
    const matches = filter?.matches ?? comparison.all;

    function toggleFilter(name: FilterName) {
        setFilter(name === filter?.name ? undefined : { name, matches: comparison[name] });
    }

    function playFromTrack(track: Track) {
        const tracks = listMatchedTracks(matches);
        dispatch(playTracks(tracks, { sourceName, startIndex: tracks.indexOf(track) }));
        onPlay?.();
    }

    return (
        <FlashList
            {...LIST_PROPS}
            {...listProps}
            data={matches}
            ListEmptyComponent={<EmptyNote>{t('sharing.comparison.noTracks')}</EmptyNote>}
            getItemType={({ track }) => (track ? 'found' : 'missing')}
            renderItem={({ item: { item, track } }) =>
                track ? (
                    <FoundItemRow item={item} track={track} onPress={() => playFromTrack(track)} />
                ) : (
                    <MissingItemRow item={item} />
                )
            }
            ListHeaderComponent={
                <>
                    {header}
                    <ComparisonSummary
                        comparison={comparison}
                        activeFilter={filter?.name}
                        onToggleFilter={toggleFilter}
                    />
                    <FilterHeading name={filter?.name} onClear={() => setFilter(undefined)} />
                </>
            }
        />
    );
}
