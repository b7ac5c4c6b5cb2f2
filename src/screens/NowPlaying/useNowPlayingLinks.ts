import { addListener, removeListener, type UnknownAction } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useAppDispatch } from '@/store/hooks';
import { linkOpened } from '@/store/lifecycle/actions';
import { notificationPressed } from '@/store/schedules/actions';
import { useRootNavigation } from '../routes';

const WIDGET_URL = 'starlingplayer://now-playing';
/** track-player opens the app with this URL on Android. */
const PLAYBACK_NOTIFICATION_URL = 'trackplayer://notification.click';

function opensNowPlaying(action: UnknownAction): boolean {
    return linkOpened.match(action)
        ? [WIDGET_URL, PLAYBACK_NOTIFICATION_URL].includes(action.payload)
        : notificationPressed.match(action);
}

/** Returns to Now Playing when a tap on the widget or a notification opens the app. */
export function useNowPlayingLinks(): void {
    const dispatch = useAppDispatch();
    const navigation = useRootNavigation();

    useEffect(() => {
        const listener = {
            predicate: opensNowPlaying,
            effect: () => navigation.navigate('NowPlaying', undefined, { pop: true }),
        };
        dispatch(addListener(listener));
        return () => {
            dispatch(removeListener(listener));
        };
    }, [dispatch, navigation]);
}
