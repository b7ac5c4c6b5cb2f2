import type { StyleProp, TextStyle } from 'react-native';
import { useAnnouncement } from '../accessibility/useAnnouncement';
import { Caption } from '../Typography';

export function FieldError({ message, style }: { message: string; style?: StyleProp<TextStyle> }) {
    useAnnouncement(message);
    return (
        <Caption role="alert" $color="danger" style={style}>
            {message}
        </Caption>
    );
}
