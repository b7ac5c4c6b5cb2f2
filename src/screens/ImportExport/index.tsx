import { useEffect } from 'react';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { importScreenClosed } from '@/store/ratingsImport/slice';
import { AutomaticBackupBanner } from './components/AutomaticBackupBanner';
import { BackupSection } from './components/BackupSection';
import { ImportPreview } from './components/ImportPreview';
import { RatingsSection } from './components/RatingsSection';

export function ImportExportScreen() {
    const dispatch = useAppDispatch();
    const preview = useAppSelector(({ ratingsImport }) =>
        ratingsImport.status === 'preview' ? ratingsImport : null,
    );

    useEffect(() => () => void dispatch(importScreenClosed()), [dispatch]);

    return (
        <Screen>
            <NavigationBar title={t(preview ? 'importExport.import.title' : 'importExport.title')} />
            {preview ? (
                <ImportPreview fileName={preview.fileName} plan={preview.plan} />
            ) : (
                <ScrollContent>
                    <RatingsSection />
                    <BackupSection />
                    <AutomaticBackupBanner />
                </ScrollContent>
            )}
        </Screen>
    );
}
