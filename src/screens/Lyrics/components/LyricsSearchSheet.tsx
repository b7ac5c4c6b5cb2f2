import Search from 'lucide-react-native/icons/search';
import { useCallback, useState } from 'react';
import styled from 'styled-components/native';
import { IconButton } from '@/components/buttons/IconButton';
import { TextField } from '@/components/form/TextField';
import { useAsyncResult } from '@/components/hooks/useAsyncResult';
import { Fill, Row } from '@/components/Layout';
import { ListSheet } from '@/components/sheets/ListSheet';
import { useCloseSheet } from '@/components/sheets/SheetProvider';
import { LoadingState } from '@/components/status/LoadingState';
import type { Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { createSearchText, type OnlineLyrics } from '@/services/lyricsProvider/LyricsProvider';
import { useAppDispatch } from '@/store/hooks';
import { cacheOnlineLyrics, searchOnlineLyrics } from '@/store/lyricsSearch/thunks';
import { PAGE_MARGIN, radii } from '@/theme';
import { LyricsMessage } from './LyricsMessage';
import { LyricsResults } from './LyricsResults';

const MAX_SEARCH_LENGTH = 300;

const Form = styled(Row)`
    align-items: flex-end;
    padding: 4px ${PAGE_MARGIN}px 8px;
`;

const SubmitButton = styled(IconButton)`
    width: 48px;
    height: 48px;
    border-radius: ${radii.control}px;
    background-color: ${({ theme }) => theme.colors.text};
`;

/** Searches for `initialText` at once. A new search discards the answer to the one before it. */
function useLyricsSearch(initialText: string) {
    const dispatch = useAppDispatch();
    // An object, so that submitting the same text searches again.
    const [search, setSearch] = useState({ text: initialText });
    const runSearch = useCallback(() => dispatch(searchOnlineLyrics(search.text)), [dispatch, search]);
    const { result, isPending } = useAsyncResult(runSearch);
    return { outcome: isPending ? undefined : result, startSearch: (text: string) => setSearch({ text }) };
}

/** Lets the user edit the query, and choose the lyrics of `track` from its results. */
export function LyricsSearchSheet({ track }: { track: Track }) {
    const dispatch = useAppDispatch();
    const closeSheet = useCloseSheet();
    const [text, setText] = useState(createSearchText(track));
    const { outcome, startSearch } = useLyricsSearch(text);
    const canSubmit = text.trim() !== '';
    const submitSearch = () => canSubmit && startSearch(text.trim());

    function chooseResult(result: OnlineLyrics) {
        closeSheet();
        dispatch(cacheOnlineLyrics(track.id, result));
    }

    return (
        <ListSheet title={t('lyrics.search.title')} caption={track.title}>
            <Form $gap={8}>
                <Fill>
                    <TextField
                        label={t('lyrics.search.field')}
                        value={text}
                        onChangeText={setText}
                        onSubmitEditing={submitSearch}
                        maxLength={MAX_SEARCH_LENGTH}
                        autoCorrect={false}
                        enterKeyHint="search"
                    />
                </Fill>
                <SubmitButton
                    icon={Search}
                    color="background"
                    label={t('lyrics.search.submit')}
                    disabled={!canSubmit}
                    onPress={submitSearch}
                />
            </Form>
            {outcome === undefined && <LoadingState message={t('lyrics.searching')} />}
            {typeof outcome === 'string' && <LyricsMessage state={outcome} />}
            {Array.isArray(outcome) && <LyricsResults results={outcome} onChoose={chooseResult} />}
        </ListSheet>
    );
}
