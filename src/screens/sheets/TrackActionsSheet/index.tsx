// SKELETON(browse): not implemented yet.
import { ActionSheet } from '@/components/sheets/ActionSheet';
import type { SheetAction } from '@/components/sheets/ActionSheet';
import type { Track } from '@/domain/tracks/track';

export function TrackActionsSheet({
    track,
    extraActions = [],
}: {
    track: Track;
    extraActions?: SheetAction[];
}) {
    return <ActionSheet title={track.title} actions={extraActions} />;
}
