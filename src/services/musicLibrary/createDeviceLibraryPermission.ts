import { Platform } from 'react-native';
import {
    check,
    openSettings,
    PERMISSIONS,
    request,
    RESULTS,
    type Permission,
} from 'react-native-permissions';
import type { LibraryPermission } from './MusicLibrary';

const ANDROID_13_API_LEVEL = 33;

function getPermission(): Permission {
    if (Platform.OS !== 'android') {
        return PERMISSIONS.IOS.MEDIA_LIBRARY;
    }
    return Platform.Version >= ANDROID_13_API_LEVEL
        ? PERMISSIONS.ANDROID.READ_MEDIA_AUDIO
        : PERMISSIONS.ANDROID.READ_EXTERNAL_STORAGE;
}

export function createDeviceLibraryPermission(): LibraryPermission {
    // `RESULTS.DENIED` means "can be requested", but Android's `check` also reports it after a refusal.
    let wasRefused = false;

    return {
        async getAccess() {
            const status = await check(getPermission());
            if (status === RESULTS.GRANTED) {
                return 'granted';
            }
            return status === RESULTS.DENIED && !wasRefused ? 'undetermined' : 'denied';
        },
        async requestAccess() {
            wasRefused = (await request(getPermission())) !== RESULTS.GRANTED;
            return wasRefused ? 'denied' : 'granted';
        },
        openSettings: () => openSettings('application'),
    };
}
