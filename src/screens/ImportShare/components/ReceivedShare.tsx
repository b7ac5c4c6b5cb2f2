import { useState } from 'react';
import styled from 'styled-components/native';
import { Column } from '@/components/Layout';
import { MiniPlayer } from '@/components/player/MiniPlayer';
import { BottomBar } from '@/components/screen/BottomBar';
import { LoadingState } from '@/components/status/LoadingState';
import { Subtitle, Title } from '@/components/Typography';
import type { DecodedShare } from '@/domain/sharing/share';
import { t } from '@/i18n';
import { PAGE_MARGIN } from '@/theme';
import { useRootNavigation } from '../../routes';
import { ComparisonList } from '../../SharedList/components/ComparisonList';
import { useShareComparison } from '../../SharedList/useShareComparison';
import { SaveButton } from './SaveButton';

const Header = styled(Column)`
    padding: 8px ${PAGE_MARGIN}px 0;
`;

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
                    <Header $gap={2}>
                        <Title role="heading" numberOfLines={4}>
                            {share.label}
                        </Title>
                        <Subtitle>{t('sharing.trackCount', { count: share.items.length })}</Subtitle>
                    </Header>
                }
            />
            <BottomBar accessory={hasPlayed && <MiniPlayer onOpen={() => navigation.popToTop()} />}>
                <SaveButton share={share} />
            </BottomBar>
        </>
    );
}
