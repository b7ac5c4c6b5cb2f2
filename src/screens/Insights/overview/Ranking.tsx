import { ListRow } from '@/components/form/ListRow';
import { Section } from '@/components/form/Section';
import { Artwork } from '@/components/artwork/Artwork';
import { AverageStars } from '@/components/rating/AverageStars';
import { useOpenSheet } from '@/components/sheets/SheetProvider';
import { findCoverTrack, type TrackGroup } from '@/domain/browse/trackGroup';
import type { RankedGroup } from '@/domain/insights/computeInsights';
import { t } from '@/i18n';
import { TracksSheet } from './TracksSheet';

interface RankingProps<Group extends TrackGroup> {
    title: string;
    ranking: RankedGroup<Group>[];
    getName: (group: Group) => string | null;
}

function RankingRow({ name, group, summary }: RankedGroup<TrackGroup> & { name: string }) {
    const openSheet = useOpenSheet();
    const coverTrack = findCoverTrack(group.tracks);
    return (
        <ListRow
            leading={coverTrack && <Artwork track={coverTrack} size={40} />}
            title={name}
            caption={t('history.insights.groupDetails', {
                ratedCount: summary.ratedCount,
                count: group.tracks.length,
            })}
            accessory={<AverageStars summary={summary} />}
            onPress={() => openSheet(<TracksSheet title={name} tracks={group.tracks} />)}
        />
    );
}

export function Ranking<Group extends TrackGroup>({ title, ranking, getName }: RankingProps<Group>) {
    return (
        ranking.length > 0 && (
            <Section title={title}>
                {ranking.map((ranked) => (
                    <RankingRow key={ranked.group.id} name={getName(ranked.group) ?? ''} {...ranked} />
                ))}
            </Section>
        )
    );
}
