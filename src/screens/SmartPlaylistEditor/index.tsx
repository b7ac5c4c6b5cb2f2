import { TextButton } from '@/components/buttons/TextButton';
import type { ChoiceProps } from '@/components/form/choice';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { TextField } from '@/components/form/TextField';
import { Column } from '@/components/Layout';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { StrongCaption } from '@/components/Typography';
import { SOURCE_FILTERS } from '@/domain/browse/sourceFilter';
import { MAX_PLAYLIST_NAME_LENGTH } from '@/domain/playlists/userPlaylist';
import { isValidName } from '@/domain/smartPlaylists/draft';
import { MATCH_MODES } from '@/domain/smartPlaylists/smartPlaylist';
import { t } from '@/i18n';
import type { RootScreenProps } from '../routes';
import { MatchPreview } from './components/MatchPreview';
import { OrderSection } from './components/OrderSection';
import { RuleList } from './components/RuleList';
import { useEditorForm } from './useEditorForm';

function LabeledSegments<Value extends string>(choice: ChoiceProps<Value>) {
    return (
        <Column $gap={6}>
            <StrongCaption role="heading">{choice.label}</StrongCaption>
            <SegmentedControl {...choice} />
        </Column>
    );
}

export function SmartPlaylistEditorScreen({ navigation, route }: RootScreenProps<'SmartPlaylistEditor'>) {
    const { name, setName, draft, changeDraft, wasSaveRefused, savePlaylist } = useEditorForm(route.params);

    return (
        <Screen>
            <NavigationBar
                title={t('playlists.editor.title')}
                left={<TextButton title={t('common.cancel')} onPress={() => navigation.goBack()} />}
                right={<TextButton title={t('common.save')} onPress={savePlaylist} />}
            />
            <ScrollContent>
                <TextField
                    label={t('playlists.name')}
                    placeholder={t('playlists.editor.namePlaceholder')}
                    value={name}
                    onChangeText={setName}
                    maxLength={MAX_PLAYLIST_NAME_LENGTH}
                    enterKeyHint="done"
                    error={
                        wasSaveRefused && !isValidName(name) ? t('playlists.editor.errors.name') : undefined
                    }
                />
                <LabeledSegments
                    label={t('browse.filters.sourceTitle')}
                    value={draft.source}
                    options={SOURCE_FILTERS.map((value) => ({
                        value,
                        label: t(`playlists.editor.sources.${value}`),
                    }))}
                    onChange={(source) => changeDraft({ source })}
                />
                <Column $gap={8}>
                    <LabeledSegments
                        label={t('playlists.editor.rules')}
                        value={draft.match}
                        options={MATCH_MODES.map((value) => ({
                            value,
                            label: t(`playlists.editor.matchModes.${value}`),
                        }))}
                        onChange={(match) => changeDraft({ match })}
                    />
                    <RuleList
                        rules={draft.rules}
                        reportsEmptyValues={wasSaveRefused}
                        onChange={(rules) => changeDraft({ rules })}
                    />
                </Column>
                <OrderSection draft={draft} onChange={changeDraft} />
                <MatchPreview draft={draft} name={name} />
            </ScrollContent>
        </Screen>
    );
}
