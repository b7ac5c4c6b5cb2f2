import ListMusic from 'lucide-react-native/icons/list-music';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import styled from 'styled-components/native';
import { ListRow, ListRowContent } from '@/components/form/ListRow';
import { Section } from '@/components/form/Section';
import { SafeAreaList } from '@/components/lists/SafeAreaList';
import { ListSheet } from '@/components/sheets/ListSheet';
import { useOpenSheet } from '@/components/sheets/SheetProvider';
import { TextSheet } from '@/components/sheets/TextSheet';
import { SHARE_FILE_EXTENSION } from '@/domain/sharing/payloadFormat';
import { t } from '@/i18n';
import { formatFileName, formatShareMessage } from '@/store/outgoingShare/formatShare';
import { needsShareFile, type ShareDraft } from '@/store/outgoingShare/shareDraft';
import { PAGE_MARGIN } from '@/theme';
import { RankedTrackRow } from './RankedTrackRow';

const RowMargins = styled.View`
    padding: 0 ${PAGE_MARGIN}px;
`;

function TracksSheet({ draft }: { draft: ShareDraft }) {
    return (
        <ListSheet title={draft.label} caption={t('common.trackCount', { count: draft.items.length })}>
            <SafeAreaList
                data={draft.rankedTracks}
                renderItem={({ item: rankedTrack }) => (
                    <RowMargins>
                        <RankedTrackRow {...rankedTrack} />
                    </RowMargins>
                )}
            />
        </ListSheet>
    );
}

/** Lets the sender read everything that leaves the phone beside the card. */
export function DraftContents({ draft }: { draft: ShareDraft }) {
    const openSheet = useOpenSheet();
    return (
        <Section title={t('sharing.contents.title')} footer={t('sharing.contents.footer')}>
            <ListRow
                icon={ListMusic}
                title={t('common.trackCount', { count: draft.items.length })}
                caption={t('sharing.contents.tracks')}
                onPress={() => openSheet(<TracksSheet draft={draft} />)}
            />
            <ListRow
                icon={MessageSquareText}
                title={t('sharing.contents.message')}
                caption={t('sharing.contents.messageCaption')}
                onPress={() =>
                    openSheet(
                        <TextSheet title={t('sharing.contents.message')} text={formatShareMessage(draft)} />,
                    )
                }
            />
            {needsShareFile(draft) && (
                <ListRowContent
                    icon={Paperclip}
                    title={formatFileName(draft.label, SHARE_FILE_EXTENSION)}
                    caption={t('sharing.contents.file')}
                />
            )}
        </Section>
    );
}
