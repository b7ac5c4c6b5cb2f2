import Animated, { FadeIn } from 'react-native-reanimated';
import { LoadingState } from '@/components/status/LoadingState';
import { t } from '@/i18n';

/** Most lists are ready within a frame or two, when an indicator would only flicker. */
const DELAYED_FADE_IN = FadeIn.delay(200);

/** Replaces a list that is being filtered and sorted for the first time. */
export function SortingState() {
    return (
        <Animated.View entering={DELAYED_FADE_IN} style={{ flex: 1 }}>
            <LoadingState message={t('browse.indexing')} />
        </Animated.View>
    );
}
