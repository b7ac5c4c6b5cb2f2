import { createEmitter } from '@/domain/async/createEmitter';
import type { AppLifecycle } from '@/services/appLifecycle/AppLifecycle';

export interface FakeAppLifecycle extends AppLifecycle {
    setForeground(isInForeground: boolean): void;
    /** Sets the URL of the next launch only. */
    setLaunchUrl(url: string): void;
    openUrl(url: string): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
    const foregroundChanges = createEmitter<boolean>();
    const openedUrls = createEmitter<string>();
    let isInForeground = true;
    let launchUrl: string | null = null;

    return {
        isInForeground: () => isInForeground,
        subscribeToForeground: foregroundChanges.subscribe,
        subscribeToUrls: openedUrls.subscribe,
        async getLaunchUrl() {
            const url = launchUrl;
            launchUrl = null;
            return url;
        },
        setForeground(value) {
            isInForeground = value;
            foregroundChanges.emit(value);
        },
        setLaunchUrl(url) {
            launchUrl = url;
        },
        openUrl: openedUrls.emit,
    };
}
