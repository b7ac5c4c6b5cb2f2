import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect } from 'react';
import { ListRow } from '@/components/form/ListRow';
import { RadioRow } from '@/components/form/RadioRow';
import { Section } from '@/components/form/Section';
import { Sheet } from '@/components/sheets/Sheet';
import { useCloseSheet, useOpenSheet } from '@/components/sheets/SheetProvider';
import type { LyricsKind } from '@/domain/lyrics/lyrics';
import type { Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { lyricsRemoved } from '@/store/lyrics/slice';
import { selectAvailableLyrics } from '@/store/lyricsSearch/selectors';
import { lyricsKindChosen } from '@/store/lyricsSearch/slice';
import { getTimingLabel } from './getTimingLabel';
import { LyricsSearchSheet } from './LyricsSearchSheet';

/** Switches between the sources of `track`, and replaces or removes wrong lyrics. */
export function LyricsSourceSheet({ track, shownKind }: { track: Track; shownKind: LyricsKind }) {
    const dispatch = useAppDispatch();
    const openSheet = useOpenSheet();
    const closeSheet = useCloseSheet();
    const availableLyrics = useAppSelector(selectAvailableLyrics);
    const hasTrackChanged = useAppSelector((state) => state.lyricsSearch.trackId !== track.id);

    useEffect(() => {
        if (hasTrackChanged) {
            closeSheet();
        }
    }, [hasTrackChanged, closeSheet]);

    const createPressHandler = (runAction: () => void) => () => {
        closeSheet();
        runAction();
    };

    return (
        <Sheet title={t('lyrics.source')}>
            <Section>
                {availableLyrics.map(({ kind, synced, lines }) => (
                    <RadioRow
                        key={kind}
                        title={t(`lyrics.kind.${kind}`)}
                        caption={getTimingLabel({ synced, hasText: lines.length > 0 })}
                        isSelected={kind === shownKind}
                        onPress={createPressHandler(() => dispatch(lyricsKindChosen(kind)))}
                    />
                ))}
            </Section>
            <Section>
                <ListRow
                    icon={Search}
                    title={t('lyrics.searchAgain')}
                    onPress={createPressHandler(() => openSheet(<LyricsSearchSheet track={track} />))}
                />
                {shownKind !== 'embedded' && (
                    <ListRow
                        icon={Trash}
                        color="danger"
                        title={t(`lyrics.remove.${shownKind}`)}
                        accessory={null}
                        onPress={createPressHandler(() =>
                            dispatch(lyricsRemoved({ trackId: track.id, kind: shownKind })),
                        )}
                    />
                )}
            </Section>
        </Sheet>
    );
}
