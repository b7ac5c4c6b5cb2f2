import ChevronDown from 'lucide-react-native/icons/chevron-down';
import styled from 'styled-components/native';
import { Artwork } from '@/components/artwork/Artwork';
import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/buttons/IconButton';
import { Touchable } from '@/components/buttons/Touchable';
import { Fill, Row } from '@/components/Layout';
import { useOpenSheet } from '@/components/sheets/SheetProvider';
import { OptionalThumbnail } from '@/components/tracks/RowParts';
import { Caption, COMPACT_FONT_SCALE, Label } from '@/components/Typography';
import type { Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { useRootNavigation } from '@/screens/routes';
import { useAppSelector } from '@/store/hooks';
import { selectShownLyrics } from '@/store/lyricsSearch/selectors';
import { MIN_TOUCH_SIZE } from '@/theme';
import { LyricsSourceSheet } from './LyricsSourceSheet';

const Container = styled(Row)`
    padding: 8px 6px 12px 24px;
`;

const Titles = styled(Fill)`
    margin-right: 8px;
`;

const SourceChip = styled(Touchable)`
    min-height: ${MIN_TOUCH_SIZE}px;
    justify-content: center;
`;

export function LyricsHeader({ track }: { track: Track }) {
    const navigation = useRootNavigation();
    const openSheet = useOpenSheet();
    const kind = useAppSelector((state) => selectShownLyrics(state, track.id)?.kind);

    return (
        <Container>
            <OptionalThumbnail>
                <Artwork track={track} size={48} style={{ marginRight: 12 }} />
            </OptionalThumbnail>
            <Titles $gap={2}>
                <Label role="heading" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                    {track.title}
                </Label>
                <Caption $color="text" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                    {track.artist ?? t('common.unknownArtist')}
                </Caption>
            </Titles>
            {kind && (
                <SourceChip
                    aria-label={t('lyrics.source')}
                    aria-valuetext={t(`lyrics.kind.${kind}`)}
                    onPress={() => openSheet(<LyricsSourceSheet track={track} shownKind={kind} />)}
                >
                    <Badge label={t(`lyrics.kind.${kind}`)} />
                </SourceChip>
            )}
            <IconButton
                icon={ChevronDown}
                size={24}
                label={t('common.close')}
                onPress={() => navigation.goBack()}
            />
        </Container>
    );
}
