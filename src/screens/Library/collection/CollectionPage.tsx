import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Fill } from '@/components/Layout';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { useIsCompactScreen } from '@/components/screen/useIsCompactScreen';
import type { SheetAction } from '@/components/sheets/ActionSheet';
import { MenuButton } from '@/components/sheets/MenuButton';
import type { Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { useAddActions } from '@/screens/sheets/useAddActions';
import { SelectionBar } from '../components/SelectionBar';
import { TrackList } from '../components/TrackList';
import type { GetRowDetails } from '../components/TrackListRow';
import { useTrackSelection } from '../hooks/useTrackSelection';
import { CollectionArtwork } from './CollectionArtwork';
import { CollectionHeader, type CollectionHeaderProps } from './CollectionHeader';

interface CollectionPageProps extends CollectionHeaderProps {
    /** The tracks to list. The default is `tracks`. */
    rows?: readonly Track[];
    getRowDetails?: GetRowDetails;
    /** Menu entries before and after those that every page has. */
    firstActions?: (SheetAction | false)[];
    lastActions?: SheetAction[];
    /** Shown beside the menu button. */
    barAccessory?: ReactNode;
}

const BAR_HEIGHT = 48;
const ARTWORK_SIZE = 220;
const COMPACT_ARTWORK_SIZE = 120;

/** Overlays the list, so that the artwork's glow reaches the top of the screen. */
const BarOverlay = styled.View<{ $isOpaque: boolean }>`
    position: absolute;
    top: 0;
    left: 0;
    right: 0;
    z-index: 1;
    background-color: ${({ theme, $isOpaque }) => ($isOpaque ? theme.colors.background : 'transparent')};
`;

/** The page of an album, an artist or a playlist. `children` sit between its header and its rows. */
export function CollectionPage({
    title,
    subtitle,
    tracks,
    rows = tracks,
    getRowDetails,
    firstActions = [],
    lastActions = [],
    barAccessory,
    children,
}: PropsWithChildren<CollectionPageProps>) {
    const { top } = useSafeAreaInsets();
    const artworkSize = useIsCompactScreen() ? COMPACT_ARTWORK_SIZE : ARTWORK_SIZE;
    const selection = useTrackSelection();
    const addActions = useAddActions(tracks);
    const [isScrolled, setIsScrolled] = useState(false);
    const selectAction = {
        icon: CircleCheck,
        title: t('browse.selection.start'),
        onPress: () => selection.selectTracks([]),
    };

    return (
        <Fill>
            <BarOverlay
                $isOpaque={isScrolled || selection.selectedTracks !== null}
                style={{ paddingTop: top }}
            >
                {selection.selectedTracks ? (
                    <SelectionBar selection={selection} listedTracks={rows} />
                ) : (
                    <NavigationBar
                        title={isScrolled && title}
                        right={
                            <>
                                {barAccessory}
                                <MenuButton
                                    title={title}
                                    actions={[...firstActions, selectAction, ...addActions, ...lastActions]}
                                />
                            </>
                        }
                    />
                )}
            </BarOverlay>
            <TrackList
                tracks={rows}
                sourceName={title}
                selection={selection}
                getRowDetails={getRowDetails}
                onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > BAR_HEIGHT)}
                ListHeaderComponent={
                    <View style={{ paddingTop: top + BAR_HEIGHT }}>
                        <CollectionArtwork tracks={rows} size={artworkSize} />
                        <CollectionHeader title={title} subtitle={subtitle} tracks={tracks} />
                        {children}
                    </View>
                }
            />
        </Fill>
    );
}
