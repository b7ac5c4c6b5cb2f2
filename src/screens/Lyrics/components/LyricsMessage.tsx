import Clock from 'lucide-react-native/icons/clock';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import Music from 'lucide-react-native/icons/music';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import { Icon } from '@/components/Icon';
import { Subtitle, Title } from '@/components/Typography';
import { t } from '@/i18n';

export const MESSAGE_ICONS = {
    none: MessageSquareQuote,
    undecodable: TriangleAlert,
    instrumental: Music,
    notFound: SearchX,
    unavailable: WifiOff,
    timedOut: Clock,
};

const CONTENT_STYLE = {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    padding: 24,
} as const;

/** Says why there are no lines. Unlike `EmptyState`, it fits above the controls on a small phone. */
export function LyricsMessage({ state, children }: PropsWithChildren<{ state: keyof typeof MESSAGE_ICONS }>) {
    return (
        <ScrollView
            contentContainerStyle={CONTENT_STYLE}
            alwaysBounceVertical={false}
            accessibilityLiveRegion="polite"
        >
            <Icon icon={MESSAGE_ICONS[state]} size={40} color="secondaryText" strokeWidth={1.3} />
            <Title role="heading" $isCentered>
                {t(`lyrics.state.${state}.title`)}
            </Title>
            <Subtitle $isCentered>{t(`lyrics.state.${state}.message`)}</Subtitle>
            {children}
        </ScrollView>
    );
}
