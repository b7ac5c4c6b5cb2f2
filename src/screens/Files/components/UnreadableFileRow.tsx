import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import styled from 'styled-components/native';
import { IconTile } from '@/components/artwork/IconTile';
import { IconButton } from '@/components/buttons/IconButton';
import { TextButton } from '@/components/buttons/TextButton';
import { Fill, Row } from '@/components/Layout';
import { OptionalThumbnail } from '@/components/tracks/RowParts';
import { Caption, Label, StrongCaption } from '@/components/Typography';
import { t } from '@/i18n';
import { useAppDispatch } from '@/store/hooks';
import {
    unreadableFileDismissed,
    unreadableFilesCleared,
    type UnreadableFile,
} from '@/store/unreadableFiles/slice';
import { PAGE_MARGIN } from '@/theme';

const Container = styled(Row)`
    padding: 8px 2px 8px ${PAGE_MARGIN}px;
`;

const Header = styled(Row)`
    justify-content: space-between;
    margin-bottom: -6px;
    padding: 0 4px 0 ${PAGE_MARGIN}px;
`;

export function UnreadableFileRow({ file: { name, refusal } }: { file: UnreadableFile }) {
    const dispatch = useAppDispatch();
    return (
        <Container $gap={10}>
            <OptionalThumbnail>
                <IconTile icon={TriangleAlert} color="danger" />
            </OptionalThumbnail>
            <Fill $gap={2} accessible>
                <Label numberOfLines={1} ellipsizeMode="middle">
                    {name}
                </Label>
                <Caption $color="danger">{t(`files.refusal.${refusal}`)}</Caption>
            </Fill>
            <IconButton
                icon={X}
                size={18}
                color="secondaryText"
                label={t('files.dismissError', { name })}
                onPress={() => dispatch(unreadableFileDismissed(name))}
            />
        </Container>
    );
}

export function UnreadableFilesHeader() {
    const dispatch = useAppDispatch();
    return (
        <Header>
            <StrongCaption role="heading">{t('files.notImported')}</StrongCaption>
            <TextButton title={t('files.clearErrors')} onPress={() => dispatch(unreadableFilesCleared())} />
        </Header>
    );
}
