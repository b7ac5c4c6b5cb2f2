import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Settings from 'lucide-react-native/icons/settings';
import { IconButton } from '@/components/buttons/IconButton';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { useOpenSheet } from '@/components/sheets/SheetProvider';
import { COMPACT_FONT_SCALE, StrongCaption, TabLabel } from '@/components/Typography';
import type { Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { useRootNavigation } from '@/screens/routes';
import { TrackActionsSheet } from '@/screens/sheets/TrackActionsSheet';
import { useAppSelector } from '@/store/hooks';
import { SleepTimerButton } from './SleepTimerButton';

function QueueSource() {
    const sourceName = useAppSelector((state) => state.queue.sourceName);
    return (
        sourceName !== null && (
            <>
                <TabLabel $color="text">{t('player.playingFrom')}</TabLabel>
                <StrongCaption $color="text" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                    {sourceName}
                </StrongCaption>
            </>
        )
    );
}

export function PlayerHeader({ track }: { track: Track | undefined }) {
    const navigation = useRootNavigation();
    const openSheet = useOpenSheet();
    return (
        <NavigationBar
            left={
                <IconButton
                    icon={Settings}
                    label={t('settings.title')}
                    onPress={() => navigation.navigate('Settings')}
                />
            }
            title={track && <QueueSource />}
            right={
                track && (
                    <>
                        <SleepTimerButton />
                        <IconButton
                            icon={Ellipsis}
                            label={t('common.more')}
                            onPress={() => openSheet(<TrackActionsSheet track={track} />)}
                        />
                    </>
                )
            }
        />
    );
}
