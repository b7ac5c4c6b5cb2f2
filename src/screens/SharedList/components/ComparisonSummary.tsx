import styled from 'styled-components/native';
import { Touchable } from '@/components/buttons/Touchable';
import { Column, Row } from '@/components/Layout';
import { BodyText, Caption, COMPACT_FONT_SCALE, Title } from '@/components/Typography';
import type { ShareComparison } from '@/domain/sharing/compareShare';
import { t } from '@/i18n';
import { formatCount } from '@/i18n/format';
import { PAGE_MARGIN, radii } from '@/theme';

const FILTER_NAMES = ['found', 'agreed', 'unratedFavorites'] as const;

export type FilterName = (typeof FILTER_NAMES)[number];

interface ComparisonSummaryProps {
    comparison: ShareComparison;
    activeFilter: FilterName | undefined;
    onToggleFilter: (name: FilterName) => void;
}

interface FilterTileProps {
    label: string;
    count: number;
    isActive: boolean;
    onPress: () => void;
}

const Container = styled(Column)`
    padding: 4px ${PAGE_MARGIN}px;
`;

const Tile = styled(Touchable)<{ $isActive: boolean }>`
    flex: 1;
    align-self: stretch;
    padding: 10px 4px 10px 12px;
    border-radius: ${radii.card}px;
    background-color: ${({ theme, $isActive }) => theme.colors[$isActive ? 'accentFill' : 'fill']};
`;

const Count = styled(Title)`
    font-size: 20px;
`;

function FilterTile({ label, count, isActive, onPress }: FilterTileProps) {
    const color = isActive ? 'accent' : undefined;
    return (
        <Tile
            aria-label={label}
            aria-valuetext={formatCount(count)}
            aria-selected={isActive}
            $isActive={isActive}
            onPress={onPress}
        >
            <Count $color={color} numberOfLines={1} adjustsFontSizeToFit>
                {formatCount(count)}
            </Count>
            <Caption $color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {label}
            </Caption>
        </Tile>
    );
}

export function ComparisonSummary({ comparison, activeFilter, onToggleFilter }: ComparisonSummaryProps) {
    const { found, agreed, ratedByBothCount } = comparison;
    if (found.length === 0) {
        return (
            <Container>
                <BodyText>{t('sharing.comparison.noneFound')}</BodyText>
            </Container>
        );
    }
    return (
        <Container $gap={12}>
            <BodyText>
                {t('sharing.comparison.agreement', { count: ratedByBothCount, agreedCount: agreed.length })}
            </BodyText>
            <Row $gap={8}>
                {FILTER_NAMES.map((name) => (
                    <FilterTile
                        key={name}
                        label={t(`sharing.comparison.tiles.${name}`)}
                        count={comparison[name].length}
                        isActive={name === activeFilter}
                        onPress={() => onToggleFilter(name)}
                    />
                ))}
            </Row>
        </Container>
    );
}
