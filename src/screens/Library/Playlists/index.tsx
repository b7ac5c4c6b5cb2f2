import { FlashList } from '@shopify/flash-list';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { Chip } from '@/components/buttons/Chip';
import { SearchField } from '@/components/form/SearchField';
import { TAB_LIST_PROPS } from '@/components/lists/listProps';
import { LargeTitleBar } from '@/components/screen/LargeTitleBar';
import { Screen } from '@/components/screen/Screen';
import { ActionSheet } from '@/components/sheets/ActionSheet';
import { useOpenSheet } from '@/components/sheets/SheetProvider';
import { CorrectionNote, NoSearchResults } from '@/components/status/SearchFeedback';
import { TEMPLATE_NAMES } from '@/domain/smartPlaylists/templates';
import { t } from '@/i18n';
import { useAppSelector } from '@/store/hooks';
import { selectPlaylistResults } from '@/store/playlists/selectors';
import { LibraryAccessBanner } from '../access/LibraryAccessBanner';
import { EntryRow } from './EntryRow';
import { listEntries } from './listEntries';
import { useCreateActions, useTemplateActions } from './useCreateActions';

function NewButton() {
    const openSheet = useOpenSheet();
    const { user, smart, shared } = useCreateActions();
    const getTemplateAction = useTemplateActions();
    const templates = {
        icon: LayoutTemplate,
        title: t('playlists.useTemplate'),
        onPress: () =>
            openSheet(
                <ActionSheet
                    title={t('playlists.useTemplate')}
                    actions={TEMPLATE_NAMES.map(getTemplateAction)}
                />,
            ),
    };
    return (
        <Chip
            isProminent
            icon={Plus}
            title={t('playlists.new')}
            style={{ marginRight: 12 }}
            onPress={() => openSheet(<ActionSheet actions={[user, smart, templates, shared]} />)}
        />
    );
}

export function PlaylistsTab() {
    const [query, setQuery] = useState('');
    const { items, correctedQuery } = useAppSelector((state) => selectPlaylistResults(state, query));
    const entries = useMemo(() => listEntries(items, query.trim() !== ''), [items, query]);

    return (
        <Screen>
            <LargeTitleBar title={t('browse.tabs.Playlists')}>
                <NewButton />
            </LargeTitleBar>
            <SearchField placeholder={t('playlists.search')} value={query} onChange={setQuery} />
            <LibraryAccessBanner />
            <CorrectionNote correctedQuery={correctedQuery} />
            {entries.length > 0 ? (
                <FlashList
                    {...TAB_LIST_PROPS}
                    data={entries}
                    getItemType={(entry) => entry.type}
                    renderItem={({ item }) => <EntryRow entry={item} />}
                />
            ) : (
                <NoSearchResults query={query} />
            )}
        </Screen>
    );
}
