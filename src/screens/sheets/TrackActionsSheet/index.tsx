import Share from 'lucide-react-native/icons/share';
import { Artwork } from '@/components/artwork/Artwork';
import { Fill, Row } from '@/components/Layout';
import { ActionSheet, type SheetAction } from '@/components/sheets/ActionSheet';
import { Caption, Heading } from '@/components/Typography';
import type { Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { formatArtistAndAlbum } from '@/i18n/formatArtistAndAlbum';
import { useRootNavigation } from '@/screens/routes';
import { useAddActions } from '../useAddActions';
import { usePageActions } from './usePageActions';

interface TrackActionsSheetProps {
    track: Track;
    /** Listed last. */
    extraActions?: SheetAction[];
}

function TrackHeader({ track }: { track: Track }) {
    return (
        <Row $gap={12}>
            <Artwork track={track} size={52} />
            <Fill $gap={2}>
                <Heading role="heading" numberOfLines={2}>
                    {track.title}
                </Heading>
                <Caption numberOfLines={1}>{formatArtistAndAlbum(track)}</Caption>
            </Fill>
        </Row>
    );
}

export function TrackActionsSheet({ track, extraActions = [] }: TrackActionsSheetProps) {
    const navigation = useRootNavigation();
    const addActions = useAddActions([track]);
    const pageActions = usePageActions(track);
    const shareAction = {
        icon: Share,
        title: t('browse.actions.shareRatings'),
        onPress: () => navigation.navigate('ShareRatings', { trackId: track.id }),
    };
    return (
        <ActionSheet
            header={<TrackHeader track={track} />}
            actions={[...addActions, ...pageActions, shareAction, ...extraActions]}
        />
    );
}
