import styled from 'styled-components/native';
import { useHasLargeText } from '@/components/screen/useHasLargeText';
import { Banner } from '@/components/status/Banner';
import { useAppSelector } from '@/store/hooks';
import { selectLibraryStatus } from '@/store/library/selectors';
import { PAGE_MARGIN } from '@/theme';
import { ScanProgressCard } from './ScanProgressCard';
import { useAccessPrompt } from './useAccessPrompt';

const Container = styled.View`
    margin: 4px ${PAGE_MARGIN}px 8px;
`;

/** Sits above a list that has other content while the library is not ready. */
export function LibraryAccessBanner() {
    const status = useAppSelector(selectLibraryStatus);
    const prompt = useAccessPrompt();
    const hasLargeText = useHasLargeText();
    if (status === 'ready') {
        return null;
    }
    const iconColor = status === 'failed' ? 'danger' : 'secondaryText';
    // The banner does not scroll, so a large message would leave no room for the list.
    const message = hasLargeText ? undefined : prompt?.message;
    return (
        <Container>
            {prompt ? <Banner {...prompt} message={message} iconColor={iconColor} /> : <ScanProgressCard />}
        </Container>
    );
}
