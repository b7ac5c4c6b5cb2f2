import { addListener, removeListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useAppDispatch } from '@/store/hooks';
import { linkOpened } from '@/store/lifecycle/actions';
import { useRootNavigation } from '../routes';

const WIDGET_URL = 'starlingplayer://now-playing';
/** track-player opens the app with this URL on Android. */
const PLAYBACK_NOTIFICATION_URL = 'trackplayer://notification.click';

/** Returns to Now Playing when a tap on the widget or the playback notification opens the app. */
export function useNowPlayingLinks(): void {
    const dispatch = useAppDispatch();
    const navigation = useRootNavigation();

    useEffect(() => {
        const listener = {
            actionCreator: linkOpened,
            effect({ payload: url }: ReturnType<typeof linkOpened>) {
                if (url === WIDGET_URL || url === PLAYBACK_NOTIFICATION_URL) {
                    navigation.navigate('NowPlaying', undefined, { pop: true });
                }
            },
        };
        dispatch(addListener(listener));
        return () => {
            dispatch(removeListener(listener));
        };
    }, [dispatch, navigation]);
}
