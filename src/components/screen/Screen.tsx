import type { PropsWithChildren } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

const Page = styled.KeyboardAvoidingView`
    flex: 1;
    overflow: hidden;
    background-color: ${({ theme }) => theme.colors.background};
`;

/** The root of every screen: below the status bar and above the keyboard. Content handles the bottom inset. */
export function Screen({ children }: PropsWithChildren) {
    const { top, left, right } = useSafeAreaInsets();
    return (
        <Page behavior="padding" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
            {children}
        </Page>
    );
}
