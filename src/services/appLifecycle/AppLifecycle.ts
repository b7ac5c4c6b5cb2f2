import type { Subscribe } from '@/domain/async/createEmitter';

export interface AppLifecycle {
    isInForeground(): boolean;
    /** Reports `true` when the app enters the foreground and `false` when it leaves it. */
    subscribeToForeground: Subscribe<boolean>;
    /** Resolves with the link or file URL that launched the app. */
    getLaunchUrl(): Promise<string | null>;
    /** Reports links and file URLs that are opened while the app runs. */
    subscribeToUrls: Subscribe<string>;
}
