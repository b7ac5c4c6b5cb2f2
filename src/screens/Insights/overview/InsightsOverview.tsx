import ChartColumn from 'lucide-react-native/icons/chart-column';
import { Button } from '@/components/buttons/Button';
import { Column } from '@/components/Layout';
import { StarDistribution } from '@/components/rating/StarDistribution';
import { useOpenSheet } from '@/components/sheets/SheetProvider';
import { EmptyState } from '@/components/status/EmptyState';
import { LoadingState } from '@/components/status/LoadingState';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { Caption, StrongCaption } from '@/components/Typography';
import { MIN_RATED_TRACK_COUNT } from '@/domain/insights/computeInsights';
import { t } from '@/i18n';
import { useRootNavigation } from '@/screens/routes';
import { Ranking } from './Ranking';
import { RatedShare } from './RatedShare';
import { TracksSheet } from './TracksSheet';
import { useInsights } from './useInsights';

export function InsightsOverview() {
    const navigation = useRootNavigation();
    const openSheet = useOpenSheet();
    const insights = useInsights();

    if (!insights) {
        return <LoadingState message={t('history.insights.loading')} />;
    }
    if (insights.trackCount === 0) {
        return (
            <EmptyState
                icon={ChartColumn}
                title={t('history.insights.empty.title')}
                message={t('history.insights.empty.message')}
            >
                <Button
                    variant="primary"
                    title={t('history.insights.empty.action')}
                    onPress={() => navigation.navigate('Library', { screen: 'Songs' })}
                />
            </EmptyState>
        );
    }

    const getTracks = (stars: number) => insights.tracksByStars.get(stars) ?? [];
    return (
        <ScrollContent>
            <RatedShare trackCount={insights.trackCount} unratedTracks={getTracks(0)} />
            <Column $gap={6}>
                <StrongCaption role="heading">{t('history.insights.distribution')}</StrongCaption>
                <StarDistribution
                    getTrackCount={(stars) => getTracks(stars).length}
                    onPressBar={(stars) =>
                        openSheet(
                            <TracksSheet
                                title={t('rating.value', { count: stars })}
                                tracks={getTracks(stars)}
                            />,
                        )
                    }
                />
            </Column>
            <Ranking
                title={t('history.insights.bestArtists')}
                ranking={insights.bestArtists}
                getName={(artist) => artist.name}
            />
            <Ranking
                title={t('history.insights.bestAlbums')}
                ranking={insights.bestAlbums}
                getName={(album) => album.title}
            />
            <Caption>{t('history.insights.rankingRule', { count: MIN_RATED_TRACK_COUNT })}</Caption>
        </ScrollContent>
    );
}
