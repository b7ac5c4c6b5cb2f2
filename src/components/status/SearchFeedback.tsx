import SearchX from 'lucide-react-native/icons/search-x';
import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { t } from '@/i18n';
import { PAGE_MARGIN } from '@/theme';
import { Caption } from '../Typography';
import { EmptyState } from './EmptyState';

const Note = styled(Caption)`
    padding: 4px ${PAGE_MARGIN}px;
`;

export function CorrectionNote({ correctedQuery }: { correctedQuery: string | null }) {
    return (
        correctedQuery !== null && (
            <Note accessibilityLiveRegion="polite" numberOfLines={1}>
                {t('browse.search.corrected', { query: correctedQuery })}
            </Note>
        )
    );
}

export function NoSearchResults({ query, children }: PropsWithChildren<{ query: string }>) {
    return (
        <EmptyState
            icon={SearchX}
            title={t('browse.search.noResults')}
            message={t('browse.search.noResultsMessage', { query: query.trim() })}
        >
            {children}
        </EmptyState>
    );
}
