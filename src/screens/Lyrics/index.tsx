import Music from 'lucide-react-native/icons/music';
import { useLayoutEffect } from 'react';
import { ArtworkGlow } from '@/components/artwork/ArtworkGlow';
import { Fill } from '@/components/Layout';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { Screen } from '@/components/screen/Screen';
import { EmptyState } from '@/components/status/EmptyState';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { lyricsOpened } from '@/store/lyricsSearch/slice';
import { selectCurrentTrack } from '@/store/queue/selectors';
import { LyricsBody } from './components/LyricsBody';
import { LyricsFooter } from './components/LyricsFooter';
import { LyricsHeader } from './components/LyricsHeader';

const GLOW_BOUNDS = { top: '-27%', left: '-70%', width: '240%', height: '74%' } as const;

/** Lower than on Now Playing, because the glow is behind text. */
const GLOW_OPACITY = 0.2;

export function LyricsScreen() {
    const dispatch = useAppDispatch();
    const track = useAppSelector(selectCurrentTrack);
    const trackId = track?.id;

    useLayoutEffect(() => {
        if (trackId !== undefined) {
            dispatch(lyricsOpened(trackId));
        }
    }, [dispatch, trackId]);

    return track ? (
        <Screen>
            <ArtworkGlow track={track} bounds={GLOW_BOUNDS} opacity={GLOW_OPACITY} />
            <LyricsHeader track={track} />
            <Fill>
                <LyricsBody track={track} />
            </Fill>
            <LyricsFooter track={track} />
        </Screen>
    ) : (
        <Screen>
            <NavigationBar title={t('lyrics.title')} />
            <EmptyState icon={Music} title={t('player.empty.title')} message={t('player.empty.message')} />
        </Screen>
    );
}
