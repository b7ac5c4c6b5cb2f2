import Folder from 'lucide-react-native/icons/folder';
import Server from 'lucide-react-native/icons/server';
import { Platform } from 'react-native';
import { RadioRow } from '@/components/form/RadioRow';
import { Section } from '@/components/form/Section';
import { Banner } from '@/components/status/Banner';
import { getServerHost, type SyncLocation } from '@/domain/sync/syncLocation';
import { t } from '@/i18n';
import { joinDetails } from '@/i18n/format';
import type { DirectoryPicker } from '../useDirectoryPicker';

interface LocationSectionProps {
    location: SyncLocation | null;
    directoryPicker: DirectoryPicker;
    onWebDavPress: () => void;
}

const DIRECTORY_HINT = t(
    Platform.OS === 'android' ? 'sync.location.directoryHintAndroid' : 'sync.location.directoryHintIos',
);

export function LocationSection({ location, directoryPicker, onWebDavPress }: LocationSectionProps) {
    const { isBusy, problem, pickDirectory, dismissProblem } = directoryPicker;
    const directoryCaption = location?.kind === 'directory' ? location.name : DIRECTORY_HINT;
    const webDavCaption =
        location?.kind === 'webDav'
            ? joinDetails(location.username, getServerHost(location))
            : t('sync.location.webDavHint');
    return (
        <>
            {problem && (
                <Banner
                    title={t('sync.directoryProblem.title')}
                    message={t(
                        `sync.directoryProblem.${problem === 'quotaExceeded' ? problem : 'unwritable'}`,
                    )}
                    action={{ title: t('common.dismiss'), onPress: dismissProblem }}
                />
            )}
            <Section title={t('sync.location.title')} footer={t('sync.location.footer')}>
                <RadioRow
                    icon={Folder}
                    title={t('sync.location.directory')}
                    caption={isBusy ? t('sync.location.checking') : directoryCaption}
                    isSelected={location?.kind === 'directory'}
                    onPress={pickDirectory}
                />
                <RadioRow
                    icon={Server}
                    title={t('sync.location.webDav')}
                    caption={webDavCaption}
                    isSelected={location?.kind === 'webDav'}
                    onPress={onWebDavPress}
                />
            </Section>
        </>
    );
}
