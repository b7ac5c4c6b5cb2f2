import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import FileDown from 'lucide-react-native/icons/file-down';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Library from 'lucide-react-native/icons/library';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Watch from 'lucide-react-native/icons/watch';
import styled from 'styled-components/native';
import { IconTile } from '@/components/artwork/IconTile';
import { Touchable } from '@/components/buttons/Touchable';
import { Chevron } from '@/components/form/ListRow';
import { Fill } from '@/components/Layout';
import { useOpenSheet } from '@/components/sheets/SheetProvider';
import { OptionalThumbnail } from '@/components/tracks/RowParts';
import { Caption, Label } from '@/components/Typography';
import type { HistoryEntry } from '@/domain/history/history';
import type { RatingOrigin } from '@/domain/ratings/rating';
import { useAppSelector } from '@/store/hooks';
import { selectRenamedTitles } from '@/store/importedTracks/selectors';
import { PAGE_MARGIN } from '@/theme';
import { getEntryDetails, getEntryTitle } from './describeEntry';
import { RevertSheet } from './RevertSheet';
import { ValueChange } from './ValueChange';

const ORIGIN_ICONS: Record<RatingOrigin, LucideIcon> = {
    phone: Smartphone,
    widget: LayoutGrid,
    watch: Watch,
    sync: Cloud,
    import: FileDown,
    restore: FileDown,
    tags: FileDown,
    library: Library,
};

const Container = styled(Touchable)`
    flex-direction: row;
    align-items: center;
    gap: 10px;
    padding: 8px ${PAGE_MARGIN}px;
`;

export function HistoryRow({ entry }: { entry: HistoryEntry }) {
    const openSheet = useOpenSheet();
    const title = getEntryTitle(entry, useAppSelector(selectRenamedTitles));
    return (
        <Container onPress={() => openSheet(<RevertSheet entry={entry} />)}>
            <OptionalThumbnail>
                <IconTile icon={ORIGIN_ICONS[entry.origin]} strokeWidth={1.6} />
            </OptionalThumbnail>
            <Fill $gap={2}>
                <Label numberOfLines={1}>{title}</Label>
                <Caption>{getEntryDetails(entry)}</Caption>
            </Fill>
            {entry.trackCount === 1 ? <ValueChange change={entry.firstChange} /> : <Chevron />}
        </Container>
    );
}
