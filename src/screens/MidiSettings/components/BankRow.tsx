import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import Trash from 'lucide-react-native/icons/trash';
import styled from 'styled-components/native';
import { IconButton } from '@/components/buttons/IconButton';
import { Touchable } from '@/components/buttons/Touchable';
import { SectionRow } from '@/components/form/Section';
import { Icon } from '@/components/Icon';
import { Fill } from '@/components/Layout';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useOpenSheet } from '@/components/sheets/SheetProvider';
import { BodyText, Caption } from '@/components/Typography';
import { isImportedBank, type ImportedSoundBank, type SoundBank } from '@/domain/midi/soundBank';
import { t } from '@/i18n';
import { formatByteCount } from '@/i18n/format';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectBankPreview } from '@/store/soundBankActivity/slice';
import { startBankPreview, stopBankPreview } from '@/store/soundBankActivity/thunks';
import { selectCurrentBank, soundBankSelected } from '@/store/soundBanks/slice';
import { deleteSoundBank } from '@/store/soundBanks/thunks';

const Container = styled(SectionRow)`
    gap: 0;
    padding-right: 4px;
`;

const Option = styled(Touchable)`
    flex: 1;
    flex-direction: row;
    align-items: center;
    gap: 10px;
    padding: 5px 0;
`;

function PreviewButton({ bank }: { bank: SoundBank }) {
    const dispatch = useAppDispatch();
    const isPreviewing = useAppSelector((state) => selectBankPreview(state)?.bank.id === bank.id);
    return (
        <IconButton
            icon={isPreviewing ? Square : Play}
            size={17}
            isFilled
            color={isPreviewing ? 'accent' : 'text'}
            label={t(isPreviewing ? 'midi.stopPreview' : 'midi.preview', { name: bank.name })}
            onPress={() => dispatch(isPreviewing ? stopBankPreview() : startBankPreview(bank))}
        />
    );
}

function DeleteButton({ bank, isSelected }: { bank: ImportedSoundBank; isSelected: boolean }) {
    const dispatch = useAppDispatch();
    const openSheet = useOpenSheet();

    function confirmDeletion() {
        openSheet(
            <ConfirmSheet
                title={t('midi.deleteTitle', { name: bank.name })}
                message={t(`midi.deleteMessage.${isSelected ? 'selected' : 'unselected'}`)}
                confirmTitle={t('common.delete')}
                onConfirm={() => dispatch(deleteSoundBank(bank))}
            />,
        );
    }

    return (
        <IconButton
            icon={Trash}
            size={19}
            color="secondaryText"
            label={t('midi.delete', { name: bank.name })}
            onPress={confirmDeletion}
        />
    );
}

export function BankRow({ bank }: { bank: SoundBank }) {
    const dispatch = useAppDispatch();
    const isSelected = useAppSelector((state) => selectCurrentBank(state).id === bank.id);
    const caption = isImportedBank(bank) ? formatByteCount(bank.byteCount) : t('midi.builtIn');
    return (
        <Container>
            <Option
                role="radio"
                aria-label={bank.name}
                aria-valuetext={caption}
                aria-checked={isSelected}
                onPress={() => dispatch(soundBankSelected(bank.id))}
            >
                <Icon
                    icon={isSelected ? CircleCheck : Circle}
                    size={21}
                    color={isSelected ? 'accent' : 'outline'}
                />
                <Fill $gap={1}>
                    <BodyText numberOfLines={2}>{bank.name}</BodyText>
                    <Caption>{caption}</Caption>
                </Fill>
            </Option>
            {isImportedBank(bank) && <DeleteButton bank={bank} isSelected={isSelected} />}
            <PreviewButton bank={bank} />
        </Container>
    );
}
