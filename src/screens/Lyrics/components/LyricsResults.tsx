import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/form/ListRow';
import { Section } from '@/components/form/Section';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { t } from '@/i18n';
import { formatDuration, joinDetails } from '@/i18n/format';
import type { OnlineLyrics } from '@/services/lyricsProvider/LyricsProvider';
import { getTimingLabel } from './getTimingLabel';

interface LyricsResultsProps {
    results: OnlineLyrics[];
    onChoose: (result: OnlineLyrics) => void;
}

function ResultRow({ result, onPress }: { result: OnlineLyrics; onPress: () => void }) {
    const { title, artist, album, durationMs, synced, text } = result;
    const details = joinDetails(artist, album, durationMs !== null && formatDuration(durationMs));
    const timingLabel = getTimingLabel({ synced, hasText: text !== '' });
    return (
        <ListRow
            title={title}
            caption={details}
            aria-valuetext={joinDetails(details, timingLabel)}
            accessory={<Badge label={timingLabel} />}
            onPress={onPress}
        />
    );
}

export function LyricsResults({ results, onChoose }: LyricsResultsProps) {
    return (
        <ScrollContent>
            <Section footer={t('lyrics.search.caption')}>
                {results.map((result) => (
                    <ResultRow key={result.id} result={result} onPress={() => onChoose(result)} />
                ))}
            </Section>
        </ScrollContent>
    );
}
