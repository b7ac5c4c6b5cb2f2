import ListMusic from 'lucide-react-native/icons/list-music';
import Music from 'lucide-react-native/icons/music';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import { RadioRow } from '@/components/form/RadioRow';
import { Section } from '@/components/form/Section';
import { Sheet } from '@/components/sheets/Sheet';
import { useCloseSheet } from '@/components/sheets/SheetProvider';
import { t } from '@/i18n';
import { useAppSelector } from '@/store/hooks';
import type { ShareScope } from '@/store/outgoingShare/shareDraft';
import { selectPlaylistSummaries } from '@/store/playlists/selectors';
import { selectCurrentTrack } from '@/store/queue/selectors';
import { selectTrack } from '@/store/tracks/selectors';

interface ScopeSheetProps {
    scope: ShareScope;
    /** The track that "One track" offers. The default is the track of `scope`, else the current track. */
    trackId?: string;
    onChange: (scope: ShareScope) => void;
}

export function ScopeSheet({ scope, trackId = scope.trackId, onChange }: ScopeSheetProps) {
    const closeSheet = useCloseSheet();
    const playlists = useAppSelector(selectPlaylistSummaries);
    const track = useAppSelector((state) =>
        trackId ? selectTrack(state, trackId) : selectCurrentTrack(state),
    );

    function chooseScope(chosenScope: ShareScope) {
        closeSheet();
        onChange(chosenScope);
    }

    return (
        <Sheet title={t('sharing.scope.title')}>
            <Section footer={track ? undefined : t('sharing.scope.trackHint')}>
                <RadioRow
                    icon={Star}
                    title={t('sharing.scope.favorites')}
                    isSelected={!scope.trackId && !scope.playlist}
                    onPress={() => chooseScope({})}
                />
                {track && (
                    <RadioRow
                        icon={Music}
                        title={t('sharing.scope.track')}
                        caption={track.title}
                        isSelected={scope.trackId === track.id}
                        onPress={() => chooseScope({ trackId: track.id })}
                    />
                )}
            </Section>
            {playlists.length > 0 && (
                <Section title={t('sharing.scope.playlists')}>
                    {playlists.map(({ kind, id, name }) => (
                        <RadioRow
                            key={`${kind}:${id}`}
                            icon={kind === 'smart' ? Sparkles : ListMusic}
                            title={name}
                            isSelected={scope.playlist?.kind === kind && scope.playlist.id === id}
                            onPress={() => chooseScope({ playlist: { kind, id } })}
                        />
                    ))}
                </Section>
            )}
        </Sheet>
    );
}
