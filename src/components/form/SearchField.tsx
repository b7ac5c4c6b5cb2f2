import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import styled from 'styled-components/native';
import { t } from '@/i18n';
import { MIN_TOUCH_SIZE, PAGE_MARGIN, radii } from '@/theme';
import { IconButton } from '../buttons/IconButton';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { COMPACT_FONT_SCALE } from '../Typography';
import { Input } from './TextField';

interface SearchFieldProps {
    placeholder: string;
    value: string;
    onChange: (value: string) => void;
}

const MAX_QUERY_LENGTH = 200;

const Field = styled(Row)`
    margin: 0 ${PAGE_MARGIN}px 4px;
    padding-left: 12px;
    border-radius: ${radii.control}px;
    background-color: ${({ theme }) => theme.colors.fill};
`;

const SearchInput = styled(Input)`
    flex: 1;
    min-height: ${MIN_TOUCH_SIZE}px;
`;

export function SearchField({ placeholder, value, onChange }: SearchFieldProps) {
    return (
        <Field $gap={8}>
            <Icon icon={Search} size={18} color="secondaryText" />
            <SearchInput
                role="searchbox"
                aria-label={placeholder}
                placeholder={placeholder}
                value={value}
                onChangeText={onChange}
                maxLength={MAX_QUERY_LENGTH}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
            />
            {value !== '' && (
                <IconButton
                    icon={CircleX}
                    size={18}
                    color="secondaryText"
                    label={t('common.clearSearch')}
                    onPress={() => onChange('')}
                />
            )}
        </Field>
    );
}
