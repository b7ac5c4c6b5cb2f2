import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import Heart from 'lucide-react-native/icons/heart';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import type { SheetAction } from '@/components/sheets/ActionSheet';
import { useOpenSheet } from '@/components/sheets/SheetProvider';
import { TEMPLATES, type TemplateName } from '@/domain/smartPlaylists/templates';
import { t } from '@/i18n';
import { describeRules } from '@/i18n/describeRules';
import { useRootNavigation } from '@/screens/routes';
import { NewPlaylistSheet } from '@/screens/sheets/NewPlaylistSheet';
import { useTabNavigation } from '../routes';

export type CreatableKind = 'user' | 'smart' | 'shared';

type CreateAction = SheetAction & { icon: LucideIcon };

const TEMPLATE_ICONS: Record<TemplateName, LucideIcon> = {
    topRated: Star,
    unrated: StarOff,
    loved: Heart,
    forgottenFavorites: Clock,
};

/** Returns the action that adds a playlist, for each kind that the user can add. */
export function useCreateActions(): Record<CreatableKind, CreateAction> {
    const rootNavigation = useRootNavigation();
    const tabNavigation = useTabNavigation();
    const openSheet = useOpenSheet();
    return {
        user: {
            icon: Plus,
            title: t('playlists.newPlaylist'),
            onPress: () =>
                openSheet(
                    <NewPlaylistSheet
                        onCreated={({ kind, id }) => tabNavigation.push('Playlist', { kind, id })}
                    />,
                ),
        },
        smart: {
            icon: Sparkles,
            title: t('playlists.newSmartPlaylist'),
            caption: t('playlists.newSmartPlaylistCaption'),
            onPress: () => rootNavigation.navigate('SmartPlaylistEditor', {}),
        },
        shared: {
            icon: Download,
            title: t('playlists.importShare'),
            onPress: () => rootNavigation.navigate('ImportShare'),
        },
    };
}

/** Returns a function that builds the action which opens the editor on a template. */
export function useTemplateActions(): (templateName: TemplateName) => CreateAction {
    const navigation = useRootNavigation();
    return (templateName) => ({
        icon: TEMPLATE_ICONS[templateName],
        title: t(`playlists.templates.${templateName}`),
        caption: describeRules(TEMPLATES[templateName].rules, 'all'),
        onPress: () => navigation.navigate('SmartPlaylistEditor', { templateName }),
    });
}
