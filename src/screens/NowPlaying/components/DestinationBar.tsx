import type { LucideIcon } from 'lucide-react-native';
import Folder from 'lucide-react-native/icons/folder';
import Library from 'lucide-react-native/icons/library';
import ListMusic from 'lucide-react-native/icons/list-music';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import styled from 'styled-components/native';
import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { useOpenSheet } from '@/components/sheets/SheetProvider';
import { TabLabel } from '@/components/Typography';
import { t } from '@/i18n';
import { useRootNavigation } from '@/screens/routes';
import { QueueSheet } from '@/screens/sheets/QueueSheet';

export const DESTINATION_BAR_HEIGHT = 48;

const Destination = styled(Touchable)`
    flex: 1;
    align-items: center;
    justify-content: center;
    gap: 2px;
    height: ${DESTINATION_BAR_HEIGHT}px;
`;

function DestinationButton({
    icon,
    title,
    onPress,
}: {
    icon: LucideIcon;
    title: string;
    onPress: () => void;
}) {
    return (
        <Destination onPress={onPress}>
            <Icon icon={icon} size={24} color="secondaryText" strokeWidth={1.6} />
            <TabLabel>{title}</TabLabel>
        </Destination>
    );
}

export function DestinationBar() {
    const navigation = useRootNavigation();
    const openSheet = useOpenSheet();

    return (
        <Row>
            <DestinationButton
                icon={Library}
                title={t('player.library')}
                onPress={() => navigation.navigate('Library', { screen: 'Songs' })}
            />
            <DestinationButton
                icon={Folder}
                title={t('player.files')}
                onPress={() => navigation.navigate('Library', { screen: 'Files' })}
            />
            <DestinationButton
                icon={MessageSquareQuote}
                title={t('player.lyrics')}
                onPress={() => navigation.navigate('Lyrics')}
            />
            <DestinationButton
                icon={ListMusic}
                title={t('player.queue.title')}
                onPress={() => openSheet(<QueueSheet />)}
            />
        </Row>
    );
}
