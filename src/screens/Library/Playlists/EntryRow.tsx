import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { IconTile } from '@/components/artwork/IconTile';
import { Chevron } from '@/components/form/ListRow';
import { Icon } from '@/components/Icon';
import { LinkRow } from '@/components/lists/LinkRow';
import { PlaylistRow } from '@/components/playlists/PlaylistRow';
import { t } from '@/i18n';
import { ListHeading } from '../components/ListHeading';
import { useTabNavigation } from '../routes';
import type { ListEntry } from './listEntries';
import { useCreateActions, useTemplateActions } from './useCreateActions';

export function EntryRow({ entry }: { entry: ListEntry }) {
    const navigation = useTabNavigation();
    const createActions = useCreateActions();
    const getTemplateAction = useTemplateActions();

    switch (entry.type) {
        case 'heading':
            return <ListHeading>{t(`playlists.sections.${entry.kind}`)}</ListHeading>;
        case 'playlist': {
            const { kind, id } = entry.playlist;
            return (
                <PlaylistRow
                    playlist={entry.playlist}
                    trailing={<Chevron />}
                    onPress={() => navigation.navigate('Playlist', { kind, id })}
                />
            );
        }
        case 'template': {
            const { icon, title, caption, onPress } = getTemplateAction(entry.templateName);
            return (
                <LinkRow
                    title={title}
                    caption={caption}
                    leading={<IconTile icon={icon} />}
                    trailing={<Icon icon={CirclePlus} color="accent" />}
                    accessibilityHint={t('playlists.useTemplate')}
                    onPress={onPress}
                />
            );
        }
        case 'create': {
            const { icon, title, onPress } = createActions[entry.kind];
            return (
                <LinkRow
                    title={title}
                    titleColor="accent"
                    leading={<IconTile icon={icon} />}
                    onPress={onPress}
                />
            );
        }
    }
}
