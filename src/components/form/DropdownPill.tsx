import ChevronDown from 'lucide-react-native/icons/chevron-down';
import styled from 'styled-components/native';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { BodyText, COMPACT_FONT_SCALE } from '../Typography';

/** The margin extends the touch target of the enclosing control to 44 points. */
const Pill = styled(Row)`
    min-height: 32px;
    margin: 6px 0;
    padding: 0 8px 0 10px;
    border-radius: 8px;
    background-color: ${({ theme }) => theme.colors.control};
`;

const PillText = styled(BodyText)`
    flex-shrink: 1;
    font-size: 14px;
`;

/** Shows a chosen value on a card. Wrap it in a `PickerTrigger` or a `Touchable`. */
export function DropdownPill({ text }: { text: string | undefined }) {
    return (
        <Pill $gap={4}>
            <PillText numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {text}
            </PillText>
            <Icon icon={ChevronDown} size={14} color="secondaryText" />
        </Pill>
    );
}
