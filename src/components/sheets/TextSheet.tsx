import { ScrollContent } from '../screen/ScrollContent';
import { Caption } from '../Typography';
import { ListSheet } from './ListSheet';

/** Shows a long, selectable `text`. */
export function TextSheet({ title, caption, text }: { title: string; caption?: string; text: string }) {
    return (
        <ListSheet title={title} caption={caption}>
            <ScrollContent>
                <Caption selectable $color="text">
                    {text}
                </Caption>
            </ScrollContent>
        </ListSheet>
    );
}
