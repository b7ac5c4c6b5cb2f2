import { Platform } from 'react-native';
import { readAudioLyrics } from '@/domain/audio/readAudioMetadata';
import NativeCatalogPlayer from '@/specs/NativeCatalogPlayer';
import NativeMusicLibrary from '@/specs/NativeMusicLibrary';
import { openDeviceFile } from '../fileSystem/openDeviceFile';
import { createDeviceLibraryPermission } from './createDeviceLibraryPermission';
import { createMusicLibrary } from './createMusicLibrary';
import type { MusicLibrary } from './MusicLibrary';

export function createDeviceMusicLibrary(): MusicLibrary {
    return createMusicLibrary(NativeMusicLibrary, {
        permission: createDeviceLibraryPermission(),
        hasRatings: Platform.OS === 'ios',
        canPlayCatalog: async () => NativeCatalogPlayer?.canPlayCatalog() ?? false,
        readFileLyrics: async (url) => readAudioLyrics(await openDeviceFile(url)),
    });
}
