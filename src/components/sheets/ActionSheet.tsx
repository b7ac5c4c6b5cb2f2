import type { ReactNode } from 'react';
import { ListRow, type ListRowContentProps } from '../form/ListRow';
import { Section } from '../form/Section';
import { Sheet } from './Sheet';
import { useCloseSheet } from './SheetProvider';

export interface SheetAction extends ListRowContentProps {
    onPress: () => void;
}

interface ActionSheetProps {
    title?: string;
    message?: string;
    header?: ReactNode;
    /** `false` entries are left out, so that an action can depend on a condition. */
    actions: (SheetAction | false)[];
}

/** A list of actions. Choosing one closes the sheet. */
export function ActionSheet({ title, message, header, actions }: ActionSheetProps) {
    const closeSheet = useCloseSheet();

    function runAction(action: SheetAction) {
        closeSheet();
        action.onPress();
    }

    return (
        <Sheet title={title} message={message}>
            {header}
            <Section>
                {actions.map(
                    (action) =>
                        action && (
                            <ListRow
                                key={action.title}
                                accessory={null}
                                {...action}
                                onPress={() => runAction(action)}
                            />
                        ),
                )}
            </Section>
        </Sheet>
    );
}
