import Play from 'lucide-react-native/icons/play';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { Button } from '@/components/buttons/Button';
import { Row } from '@/components/Layout';
import type { Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { useAppDispatch } from '@/store/hooks';
import { playTracks } from '@/store/queue/thunks';

export function PlayButtons({ tracks, sourceName }: { tracks: readonly Track[]; sourceName: string }) {
    const dispatch = useAppDispatch();
    const getButtonProps = (shuffle: boolean) => ({
        fillsRow: true,
        disabled: tracks.length === 0,
        onPress: () => dispatch(playTracks(tracks, { sourceName, shuffle })),
    });
    return (
        <Row $gap={8}>
            <Button
                variant="primary"
                icon={Play}
                isIconFilled
                title={t('player.play')}
                {...getButtonProps(false)}
            />
            <Button icon={Shuffle} title={t('player.shuffle')} {...getButtonProps(true)} />
        </Row>
    );
}
