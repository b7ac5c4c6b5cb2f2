import FileMusic from 'lucide-react-native/icons/file-music';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useState } from 'react';
import styled from 'styled-components/native';
import { Button } from '@/components/buttons/Button';
import { Chip } from '@/components/buttons/Chip';
import { SearchField } from '@/components/form/SearchField';
import { LargeTitleBar } from '@/components/screen/LargeTitleBar';
import { Screen } from '@/components/screen/Screen';
import { EmptyState } from '@/components/status/EmptyState';
import { t } from '@/i18n';
import { selectIsImporting } from '@/store/fileImport/slice';
import { pickFilesToImport } from '@/store/fileImport/thunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSortedImportedTracks } from '@/store/importedTracks/selectors';
import { selectUnreadableFiles } from '@/store/unreadableFiles/slice';
import { FileList } from './components/FileList';
import { ImportStatus } from './components/ImportStatus';

const ImportChip = styled(Chip)`
    margin-right: 12px;
`;

export function FilesScreen() {
    const dispatch = useAppDispatch();
    const tracks = useAppSelector(selectSortedImportedTracks);
    const unreadableFiles = useAppSelector(selectUnreadableFiles);
    const isImporting = useAppSelector(selectIsImporting);
    const [typedQuery, setTypedQuery] = useState('');
    const query = useDeferredValue(tracks.length > 0 ? typedQuery.trim() : '');

    function startImport() {
        setTypedQuery('');
        dispatch(pickFilesToImport());
    }

    return (
        <Screen>
            <LargeTitleBar title={t('files.title')}>
                <ImportChip isProminent icon={Plus} title={t('files.import')} onPress={startImport} />
            </LargeTitleBar>
            {tracks.length > 0 && (
                <SearchField
                    placeholder={t('files.search', { count: tracks.length })}
                    value={typedQuery}
                    onChange={setTypedQuery}
                />
            )}
            <ImportStatus />
            {tracks.length > 0 || unreadableFiles.length > 0 || isImporting ? (
                <FileList tracks={tracks} unreadableFiles={unreadableFiles} query={query} />
            ) : (
                <EmptyState
                    icon={FileMusic}
                    title={t('files.empty.title')}
                    message={t('files.empty.message')}
                >
                    <Button
                        variant="primary"
                        icon={Plus}
                        title={t('files.importFiles')}
                        onPress={startImport}
                    />
                </EmptyState>
            )}
        </Screen>
    );
}
