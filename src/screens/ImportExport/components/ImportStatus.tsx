import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Banner } from '@/components/status/Banner';
import { ProgressCard } from '@/components/status/ProgressCard';
import { MAX_RATINGS_FILE_SIZE, MAX_RATINGS_FILE_TRACK_COUNT } from '@/domain/ratingsFile/ratingsFile';
import { truncateText } from '@/domain/text/truncateText';
import { t } from '@/i18n';
import { formatByteCount } from '@/i18n/format';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { ratingsImportDismissed, type ImportFailure } from '@/store/ratingsImport/slice';
import { previewRatingsImport, undoRatingsImport } from '@/store/ratingsImport/thunks';

const MAX_QUOTED_CELL_LENGTH = 40;

function describeFailure({ reason, location }: ImportFailure): string {
    return t(`importExport.import.failure.${reason}`, {
        ...location,
        cell: truncateText(location?.cell ?? '', MAX_QUOTED_CELL_LENGTH),
        maxSize: formatByteCount(MAX_RATINGS_FILE_SIZE),
        maxTrackCount: MAX_RATINGS_FILE_TRACK_COUNT,
    });
}

export function ImportStatus() {
    const dispatch = useAppDispatch();
    const ratingsImport = useAppSelector((state) => state.ratingsImport);

    switch (ratingsImport.status) {
        case 'reading':
        case 'applying':
            return (
                <ProgressCard
                    title={t(`importExport.import.${ratingsImport.status}`)}
                    fraction={ratingsImport.fraction}
                    onCancel={() => dispatch(ratingsImportDismissed())}
                />
            );
        case 'applied':
            return (
                <Banner
                    icon={CircleCheck}
                    iconColor="accent"
                    title={t('importExport.import.applied', { count: ratingsImport.changedCount })}
                    message={t('importExport.import.appliedHint')}
                    action={{
                        title: t('importExport.import.undo'),
                        onPress: () => dispatch(undoRatingsImport(ratingsImport.batchId)),
                    }}
                />
            );
        case 'failed':
            return (
                <Banner
                    title={t('importExport.import.failed')}
                    message={describeFailure(ratingsImport.failure)}
                    action={{
                        title: t('importExport.import.chooseAnother'),
                        onPress: () => dispatch(previewRatingsImport()),
                    }}
                />
            );
        default:
            return null;
    }
}
