import { useState } from 'react';
import { MiniPlayer } from '@/components/player/MiniPlayer';
import { BottomBar } from '@/components/screen/BottomBar';
import { LoadingState } from '@/components/status/LoadingState';
import type { DecodedShare } from '@/domain/sharing/share';
import { t } from '@/i18n';
import { useRootNavigation } from '../../routes';
import { ComparisonList } from '../../SharedList/components/ComparisonList';
import { ShareHeader } from '../../SharedList/components/ShareHeader';
import { useShareComparison } from '../../SharedList/useShareComparison';
import { SaveButton } from './SaveButton';

export function ReceivedShare({ share }: { share: DecodedShare }) {
    const navigation = useRootNavigation();
    const comparison = useShareComparison(share.items);
    const [hasPlayed, setHasPlayed] = useState(false);

    if (!comparison) {
        return <LoadingState message={t('sharing.comparison.comparing')} />;
    }
    return (
        <>
            <ComparisonList
                comparison={comparison}
                sourceName={share.label}
                onPlay={() => setHasPlayed(true)}
                header={
                    <ShareHeader
                        title={share.label}
                        subtitle={t('common.trackCount', { count: share.items.length })}
                    />
                }
            />
            <BottomBar accessory={hasPlayed && <MiniPlayer onOpen={() => navigation.popToTop()} />}>
                <SaveButton share={share} />
            </BottomBar>
        </>
    );
}
