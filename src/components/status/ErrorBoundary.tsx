import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren } from 'react';
import { t } from '@/i18n';
import { Button } from '../buttons/Button';
import { Screen } from '../screen/Screen';
import { EmptyState } from './EmptyState';

/** Replaces screens that threw while rendering. The store and playback live outside React and go on. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
    state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    render() {
        if (!this.state.hasError) {
            return this.props.children;
        }
        return (
            <Screen>
                <EmptyState
                    icon={TriangleAlert}
                    title={t('app.crash.title')}
                    message={t('app.crash.message')}
                >
                    <Button
                        variant="primary"
                        title={t('common.tryAgain')}
                        onPress={() => this.setState({ hasError: false })}
                    />
                </EmptyState>
            </Screen>
        );
    }
}
