import { FlashList } from '@shopify/flash-list';
import ListMusic from 'lucide-react-native/icons/list-music';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ListRow, ListRowContent } from '@/components/form/ListRow';
import { Section } from '@/components/form/Section';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { ListSheet } from '@/components/sheets/ListSheet';
import { useOpenSheet } from '@/components/sheets/SheetProvider';
import { Caption } from '@/components/Typography';
import { SHARE_FILE_EXTENSION } from '@/domain/sharing/payloadFormat';
import { t } from '@/i18n';
import { formatFileName, formatShareMessage } from '@/store/outgoingShare/formatShare';
import { needsShareFile, type ShareDraft } from '@/store/outgoingShare/shareDraft';
import { PAGE_MARGIN } from '@/theme';
import { RankedTrackRow } from './RankedTrackRow';

function TracksSheet({ draft }: { draft: ShareDraft }) {
    const { bottom } = useSafeAreaInsets();
    return (
        <ListSheet title={draft.label} caption={t('sharing.trackCount', { count: draft.items.length })}>
            <FlashList
                data={draft.rankedTracks}
                renderItem={({ item: rankedTrack }) => <RankedTrackRow {...rankedTrack} />}
                contentContainerStyle={{
                    paddingHorizontal: PAGE_MARGIN,
                    paddingBottom: bottom + PAGE_MARGIN,
                }}
            />
        </ListSheet>
    );
}

function MessageSheet({ draft }: { draft: ShareDraft }) {
    return (
        <ListSheet title={t('sharing.contents.message')}>
            <ScrollContent>
                <Caption $color="text" selectable>
                    {formatShareMessage(draft)}
                </Caption>
            </ScrollContent>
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
                title={t('sharing.trackCount', { count: draft.items.length })}
                caption={t('sharing.contents.tracks')}
                onPress={() => openSheet(<TracksSheet draft={draft} />)}
            />
            <ListRow
                icon={MessageSquareText}
                title={t('sharing.contents.message')}
                caption={t('sharing.contents.messageCaption')}
                onPress={() => openSheet(<MessageSheet draft={draft} />)}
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
