import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import { Section } from '@/components/form/Section';
import { ToggleRow } from '@/components/form/Toggle';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { settingsChanged } from '@/store/settings/slice';

export function LyricsSection() {
    const dispatch = useAppDispatch();
    const isOn = useAppSelector((state) => state.settings.findLyricsAutomatically);
    return (
        <Section title={t('lyrics.title')} footer={t('lyrics.findAutomatically.caption')}>
            <ToggleRow
                icon={MessageSquareQuote}
                title={t('lyrics.findAutomatically.title')}
                isOn={isOn}
                onChange={(findLyricsAutomatically) => dispatch(settingsChanged({ findLyricsAutomatically }))}
            />
        </Section>
    );
}
