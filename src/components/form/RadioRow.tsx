import Check from 'lucide-react-native/icons/check';
import { Icon } from '../Icon';
import { ListRow, type ListRowContentProps } from './ListRow';

interface RadioRowProps extends ListRowContentProps {
    isSelected: boolean;
    onPress: () => void;
}

/** A row of a `Section` that is one of several options. */
export function RadioRow({ isSelected, ...rowProps }: RadioRowProps) {
    return (
        <ListRow
            {...rowProps}
            role="radio"
            aria-checked={isSelected}
            accessory={isSelected && <Icon icon={Check} size={20} color="accent" strokeWidth={2.2} />}
        />
    );
}
