import styled from 'styled-components/native';
import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/Icon';
import { TabLabel } from '@/components/Typography';
import { darkTheme, lightTheme } from '@/theme';
import type { FileAction } from '../useFileActions';

/** The same in both themes, because each must contrast with white text. */
const BACKGROUND_COLORS: Record<FileAction['name'], string> = {
    watch: darkTheme.colors.control,
    rename: lightTheme.colors.secondaryText,
    delete: lightTheme.colors.danger,
};

const Container = styled.View`
    flex-direction: row;
`;

const SwipeButton = styled(Touchable)<{ $name: FileAction['name'] }>`
    min-width: 68px;
    padding: 0 6px;
    align-items: center;
    justify-content: center;
    gap: 4px;
    background-color: ${({ $name }) => BACKGROUND_COLORS[$name]};
`;

/** Hidden from screen readers, which get the same actions on the row itself. */
export function SwipeButtons({ actions, closeRow }: { actions: FileAction[]; closeRow: () => void }) {
    function runAction(action: FileAction) {
        closeRow();
        action.onPress();
    }

    return (
        <Container aria-hidden>
            {actions.map((action) => (
                <SwipeButton key={action.name} $name={action.name} onPress={() => runAction(action)}>
                    <Icon icon={action.icon} size={19} color="white" />
                    <TabLabel $color="white">{action.shortTitle ?? action.title}</TabLabel>
                </SwipeButton>
            ))}
        </Container>
    );
}
