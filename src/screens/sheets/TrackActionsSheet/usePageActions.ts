import { findFocusedRoute, NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import Disc3 from 'lucide-react-native/icons/disc-3';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import { useContext, useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { SheetAction } from '@/components/sheets/ActionSheet';
import { getAlbumId } from '@/domain/browse/albums';
import { getArtistId } from '@/domain/browse/artists';
import type { Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { useRootNavigation } from '@/screens/routes';

const PAGES = [
    { screen: 'Album', tab: 'Albums', tag: 'album', icon: Disc3, getId: getAlbumId },
    { screen: 'Artist', tab: 'Artists', tag: 'artist', icon: MicVocal, getId: getArtistId },
] as const;

/** Returns "Go to album" and "Go to artist", except where `track` lacks the tag or the page is open. */
export function usePageActions(track: Track): SheetAction[] {
    const navigation = useRootNavigation();
    const container = useContext(NavigationContainerRefContext);
    // Read once, so that the actions do not change while the sheet closes.
    const [rootState] = useState(() => container?.getRootState());
    const isInLibrary = rootState?.routes[rootState.index]?.name === 'Library';
    const focusedRoute = rootState && findFocusedRoute(rootState);

    return PAGES.flatMap(({ screen, tab, tag, icon, getId }) => {
        const params = { id: getId(track) };
        const isOpen = focusedRoute?.name === screen && shallowEqual(focusedRoute.params, params);
        const openPage = () =>
            isInLibrary
                ? navigation.dispatch(StackActions.push(screen, params))
                : navigation.navigate('Library', { screen: tab, params: { screen, params, initial: false } });
        return track[tag] === null || isOpen
            ? []
            : { icon, title: t(`browse.actions.goTo${screen}`), onPress: openPage };
    });
}
