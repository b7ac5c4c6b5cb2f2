import Globe from 'lucide-react-native/icons/globe';
import Paperclip from 'lucide-react-native/icons/paperclip';
import styled from 'styled-components/native';
import { Button } from '@/components/buttons/Button';
import { Column, Fill, Row } from '@/components/Layout';
import { PlayPauseButton } from '@/components/player/PlayPauseButton';
import { SeekBar } from '@/components/player/SeekBar';
import { RatingBar } from '@/components/rating/RatingBar';
import { BottomArea } from '@/components/screen/BottomArea';
import { useOpenSheet } from '@/components/sheets/SheetProvider';
import type { Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectHasRejectedOnlineLyrics, selectLyricsSegments } from '@/store/lyrics/selectors';
import { pickLrcFile } from '@/store/lyrics/thunks';
import { findOnlineLyrics } from '@/store/lyricsSearch/thunks';
import { PAGE_MARGIN } from '@/theme';
import { LyricsSearchSheet } from './LyricsSearchSheet';

const Container = styled(Column)`
    padding: 4px ${PAGE_MARGIN}px 6px;
`;

const Transport = styled(Row)`
    align-items: flex-start;
    margin: -4px 0 0 8px;
`;

function SearchOnlineButton({ track }: { track: Track }) {
    const dispatch = useAppDispatch();
    const openSheet = useOpenSheet();
    const status = useAppSelector((state) => state.lyricsSearch.status);
    const hasSeenBestMatch = useAppSelector(
        (state) =>
            selectLyricsSegments(state, track.id, 'online') !== undefined ||
            selectHasRejectedOnlineLyrics(state, track.id),
    );

    // The same lookup would give the same answer, so a second search lets the user choose.
    function startSearch() {
        if (hasSeenBestMatch || status === 'notFound') {
            openSheet(<LyricsSearchSheet track={track} />);
        } else {
            dispatch(findOnlineLyrics(track));
        }
    }

    return (
        <Button
            fillsRow
            icon={Globe}
            title={t('lyrics.searchOnline')}
            isBusy={status === 'searching'}
            onPress={startSearch}
        />
    );
}

export function LyricsFooter({ track }: { track: Track }) {
    const dispatch = useAppDispatch();
    return (
        <BottomArea>
            <Container $gap={12}>
                <Row $gap={8}>
                    <SearchOnlineButton track={track} />
                    <Button
                        fillsRow
                        icon={Paperclip}
                        title={t('lyrics.attach')}
                        onPress={() => dispatch(pickLrcFile(track.id))}
                    />
                </Row>
                <RatingBar track={track} />
                <Transport $gap={8}>
                    <Fill style={{ marginTop: 5 }}>
                        <SeekBar durationMs={track.durationMs} />
                    </Fill>
                    <PlayPauseButton iconSize={26} />
                </Transport>
            </Container>
        </BottomArea>
    );
}
