import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { ListRow } from '@/components/form/ListRow';
import { Section } from '@/components/form/Section';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsLibrarySettled } from '@/store/library/selectors';
import { selectHasRatings } from '@/store/ratingsExport/selectors';
import { exportRatings } from '@/store/ratingsExport/thunks';
import { previewRatingsImport } from '@/store/ratingsImport/thunks';
import { useFileTask } from '../useFileTask';
import { FileTaskStatus } from './FileTaskStatus';
import { ImportStatus } from './ImportStatus';

export function RatingsSection() {
    const dispatch = useAppDispatch();
    const task = useFileTask();
    const isLibrarySettled = useAppSelector(selectIsLibrarySettled);
    const hasRatings = useAppSelector(selectHasRatings);
    const isImporting = useAppSelector((state) => 'taskId' in state.ratingsImport);
    const isBusy = isImporting || task.state.status === 'running';

    return (
        <>
            <ImportStatus />
            <FileTaskStatus task={task} />
            <Section title={t('importExport.sections.ratings')} footer={t('importExport.import.hint')}>
                <ListRow
                    icon={Download}
                    title={t('importExport.import.title')}
                    caption={t(`importExport.import.${isLibrarySettled ? 'caption' : 'waitingForLibrary'}`)}
                    disabled={isBusy || !isLibrarySettled}
                    onPress={() => dispatch(previewRatingsImport())}
                />
                <ListRow
                    icon={FileSpreadsheet}
                    title={t('importExport.export.title')}
                    caption={t(`importExport.export.${hasRatings ? 'caption' : 'nothingRated'}`)}
                    disabled={isBusy || !hasRatings}
                    onPress={() => task.runTask('export', (options) => dispatch(exportRatings(options)))}
                />
            </Section>
        </>
    );
}
