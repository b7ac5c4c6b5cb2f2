import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import styled from 'styled-components/native';
import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/Icon';
import { Subtitle, Title } from '@/components/Typography';
import type { Cue } from '@/domain/lyrics/lyrics';
import { t } from '@/i18n';

interface SyncedLineProps {
    cue: Cue;
    isCurrent: boolean;
    onSeek: (startMs: number) => void;
}

const Container = styled(Touchable)`
    padding: 12px 24px;
`;

const LineText = styled(Title)`
    font-size: 26px;
    line-height: 32px;
    letter-spacing: -0.6px;
`;

const UntimedText = styled(Subtitle)`
    padding: 10px 24px 2px;
`;

export const SyncedLine = memo(function SyncedLine({ cue, isCurrent, onSeek }: SyncedLineProps) {
    const { text, startMs } = cue;
    const color = isCurrent ? 'accent' : 'secondaryText';
    if (startMs === null) {
        return <UntimedText>{text}</UntimedText>;
    }
    return (
        <Container
            aria-label={text || t('lyrics.interlude')}
            aria-selected={isCurrent}
            accessibilityHint={t('lyrics.seekHint')}
            onPress={() => onSeek(startMs)}
        >
            {text === '' ? (
                <Icon icon={Ellipsis} size={30} color={color} strokeWidth={2.6} />
            ) : (
                <LineText $color={color}>{text}</LineText>
            )}
        </Container>
    );
});
