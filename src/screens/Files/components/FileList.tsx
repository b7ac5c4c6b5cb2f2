import { FlashList } from '@shopify/flash-list';
import { useMemo, useRef } from 'react';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import styled from 'styled-components/native';
import { TAB_LIST_PROPS } from '@/components/lists/listProps';
import { NoSearchResults } from '@/components/status/SearchFeedback';
import { StrongCaption } from '@/components/Typography';
import { filterByQuery } from '@/domain/search/search';
import type { Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { useAppDispatch } from '@/store/hooks';
import { playTracks } from '@/store/queue/thunks';
import type { UnreadableFile } from '@/store/unreadableFiles/slice';
import { PAGE_MARGIN } from '@/theme';
import { FileRow } from './FileRow';
import { UnreadableFileRow, UnreadableFilesHeader } from './UnreadableFileRow';

interface FileListProps {
    tracks: readonly Track[];
    unreadableFiles: readonly UnreadableFile[];
    query: string;
}

const ImportedHeading = styled(StrongCaption)`
    padding: 12px ${PAGE_MARGIN}px 6px;
`;

/** The error rows, then the tracks. With a `query`, only the tracks that match it. */
export function FileList({ tracks, unreadableFiles, query }: FileListProps) {
    const dispatch = useAppDispatch();
    const openRow = useRef<SwipeableMethods | null>(null);
    const matchingTracks = useMemo(() => filterByQuery(tracks, query), [tracks, query]);
    const items = useMemo(
        () => (query === '' ? [...unreadableFiles, ...matchingTracks] : matchingTracks),
        [query, unreadableFiles, matchingTracks],
    );
    const errorRowCount = items.length - matchingTracks.length;
    const hasHeadings = errorRowCount > 1;

    function setOpenRow(row: SwipeableMethods | null) {
        if (openRow.current !== row) {
            openRow.current?.close();
            openRow.current = row;
        }
    }

    function playFromIndex(startIndex: number) {
        setOpenRow(null);
        dispatch(playTracks(matchingTracks, { sourceName: t('files.title'), startIndex }));
    }

    if (query !== '' && items.length === 0) {
        return <NoSearchResults query={query} />;
    }
    return (
        <FlashList<Track | UnreadableFile>
            {...TAB_LIST_PROPS}
            data={items}
            keyExtractor={(item) => ('refusal' in item ? `error:${item.name}` : item.id)}
            getItemType={(item) => ('refusal' in item ? 'error' : 'track')}
            onScrollBeginDrag={() => setOpenRow(null)}
            ListHeaderComponent={hasHeadings ? UnreadableFilesHeader : null}
            renderItem={({ item, index }) =>
                'refusal' in item ? (
                    <UnreadableFileRow file={item} />
                ) : (
                    <>
                        {hasHeadings && index === errorRowCount && (
                            <ImportedHeading role="heading">{t('files.imported')}</ImportedHeading>
                        )}
                        <FileRow
                            track={item}
                            onPress={() => playFromIndex(index - errorRowCount)}
                            setOpenRow={setOpenRow}
                        />
                    </>
                )
            }
        />
    );
}
