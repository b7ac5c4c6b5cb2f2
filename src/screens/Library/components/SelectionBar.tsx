import { useIsFocused } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import { useMemo } from 'react';
import styled from 'styled-components/native';
import { Chip } from '@/components/buttons/Chip';
import { IconButton } from '@/components/buttons/IconButton';
import { Fill, Row } from '@/components/Layout';
import { useAndroidBackButton } from '@/components/screen/useAndroidBackButton';
import { MenuButton } from '@/components/sheets/MenuButton';
import { useOpenSheet } from '@/components/sheets/SheetProvider';
import { COMPACT_FONT_SCALE, Heading } from '@/components/Typography';
import type { Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { BatchRatingSheet } from '@/screens/sheets/BatchRatingSheet';
import { useAddActions } from '@/screens/sheets/useAddActions';
import type { TrackSelection } from '../hooks/useTrackSelection';

const Bar = styled(Row)`
    min-height: 52px;
    padding: 0 4px;
`;

/** Replaces the title bar in selection mode. "Select all" selects `listedTracks`. */
export function SelectionBar({
    selection,
    listedTracks,
}: {
    selection: TrackSelection;
    listedTracks: readonly Track[];
}) {
    const openSheet = useOpenSheet();
    const { selectedTracks, selectTracks, endSelection } = selection;
    const tracks = useMemo(() => Array.from(selectedTracks?.values() ?? []), [selectedTracks]);
    const addActions = useAddActions(tracks, endSelection);
    const isEmpty = tracks.length === 0;
    const areAllSelected = !isEmpty && listedTracks.every((track) => selectedTracks?.has(track.id));
    const title = t('browse.selection.count', { count: tracks.length });
    useAndroidBackButton(useIsFocused(), endSelection);

    return (
        <Bar>
            <IconButton icon={X} label={t('browse.selection.cancel')} onPress={endSelection} />
            <Fill>
                <Heading
                    role="heading"
                    accessibilityLiveRegion="polite"
                    numberOfLines={1}
                    maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                >
                    {title}
                </Heading>
            </Fill>
            <IconButton
                icon={CheckCheck}
                color={areAllSelected ? 'accent' : 'text'}
                label={t(areAllSelected ? 'browse.selection.deselectAll' : 'browse.selection.selectAll')}
                onPress={() => selectTracks(areAllSelected ? [] : listedTracks)}
            />
            <Chip
                isProminent
                icon={Star}
                title={t('browse.selection.rate')}
                disabled={isEmpty}
                onPress={() => openSheet(<BatchRatingSheet tracks={tracks} onRated={endSelection} />)}
            />
            <MenuButton title={title} actions={addActions} disabled={isEmpty} />
        </Bar>
    );
}
