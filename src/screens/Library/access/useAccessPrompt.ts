import type { LucideIcon } from 'lucide-react-native';
import Library from 'lucide-react-native/icons/library';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectLibraryStatus } from '@/store/library/selectors';
import { libraryScanRequested } from '@/store/library/slice';
import { openLibrarySettings, requestLibraryAccess } from '@/store/library/thunks';

interface AccessPrompt {
    icon: LucideIcon;
    title: string;
    message: string;
    action: { title: string; onPress: () => void };
}

const ICONS = { undetermined: Library, denied: Lock, failed: TriangleAlert };

/** Returns why the library cannot be shown and what to do next, or `null` if it is scanning or ready. */
export function useAccessPrompt(): AccessPrompt | null {
    const dispatch = useAppDispatch();
    const status = useAppSelector(selectLibraryStatus);
    if (status === 'scanning' || status === 'ready') {
        return null;
    }

    const actions = {
        undetermined: {
            title: t('library.undetermined.action'),
            onPress: () => dispatch(requestLibraryAccess()),
        },
        denied: { title: t('common.openSettings'), onPress: () => dispatch(openLibrarySettings()) },
        failed: { title: t('common.tryAgain'), onPress: () => dispatch(libraryScanRequested()) },
    };
    return {
        icon: ICONS[status],
        title: t(`library.${status}.title`),
        message: t(`library.${status}.message`),
        action: actions[status],
    };
}
