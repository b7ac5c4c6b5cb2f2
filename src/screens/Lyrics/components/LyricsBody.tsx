import styled from 'styled-components/native';
import { Chip } from '@/components/buttons/Chip';
import { useOpenSheet } from '@/components/sheets/SheetProvider';
import { Banner } from '@/components/status/Banner';
import { LoadingState } from '@/components/status/LoadingState';
import type { Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/lifecycle/slice';
import { selectShownLyrics } from '@/store/lyricsSearch/selectors';
import { searchStatusChanged, type SearchFailure, type SearchStatus } from '@/store/lyricsSearch/slice';
import type { RootState } from '@/store/types';
import { PAGE_MARGIN } from '@/theme';
import { LyricsMessage, MESSAGE_ICONS } from './LyricsMessage';
import { LyricsSearchSheet } from './LyricsSearchSheet';
import { PlainLyrics } from './PlainLyrics';
import { SyncedLyrics } from './SyncedLyrics';

const BannerArea = styled.View`
    margin: 0 ${PAGE_MARGIN}px 8px;
`;

function selectIdleState(state: RootState) {
    if (state.lyricsSearch.embeddedLyrics === 'undecodable') {
        return 'undecodable';
    }
    return selectIsOnline(state) ? 'none' : 'unavailable';
}

function MissingLyrics({ track, status }: { track: Track; status: SearchStatus }) {
    const openSheet = useOpenSheet();
    const idleState = useAppSelector(selectIdleState);
    if (status === 'searching') {
        return <LoadingState message={t('lyrics.searching')} />;
    }
    return (
        <LyricsMessage state={status === 'idle' ? idleState : status}>
            {status === 'notFound' && (
                <Chip
                    isProminent
                    title={t('lyrics.editSearch')}
                    onPress={() => openSheet(<LyricsSearchSheet track={track} />)}
                />
            )}
        </LyricsMessage>
    );
}

function FailureBanner({ trackId, failure }: { trackId: string; failure: SearchFailure }) {
    const dispatch = useAppDispatch();
    const dismissBanner = () => dispatch(searchStatusChanged({ trackId, status: 'idle' }));
    return (
        <BannerArea>
            <Banner
                icon={MESSAGE_ICONS[failure]}
                iconColor="secondaryText"
                title={t(`lyrics.state.${failure}.title`)}
                action={{ title: t('common.dismiss'), onPress: dismissBanner }}
            />
        </BannerArea>
    );
}

export function LyricsBody({ track }: { track: Track }) {
    const lyrics = useAppSelector((state) => selectShownLyrics(state, track.id));
    const status = useAppSelector((state) => state.lyricsSearch.status);

    // Reading tags takes a few frames, so a spinner would only flicker.
    if (lyrics === undefined) {
        return null;
    }
    if (lyrics === null) {
        return <MissingLyrics track={track} status={status} />;
    }
    const LyricsList = lyrics.synced ? SyncedLyrics : PlainLyrics;
    return (
        <>
            {lyrics.lines.length === 0 ? (
                <LyricsMessage state="instrumental" />
            ) : (
                <LyricsList key={lyrics.kind} lines={lyrics.lines} />
            )}
            {status !== 'idle' && status !== 'searching' && (
                <FailureBanner trackId={track.id} failure={status} />
            )}
        </>
    );
}
