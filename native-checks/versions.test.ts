import { APP_VERSION } from '@/appVersion';
import { version as packageVersion } from '../package.json';
import { listCaptures, readProjectFile } from './support/projectFiles';
import { PROJECT_FILE_PATH } from './support/xcodeProject';

test('package.json has APP_VERSION', () => {
    expect(packageVersion).toBe(APP_VERSION);
});

test('the Android app has APP_VERSION', () => {
    expect(listCaptures(readProjectFile('android/app/build.gradle'), /versionName = "(.+)"/g)).toEqual([
        APP_VERSION,
    ]);
});

test('every iOS target has APP_VERSION', () => {
    const versions = listCaptures(readProjectFile(PROJECT_FILE_PATH), /MARKETING_VERSION = (.+);/g);

    expect(new Set(versions)).toEqual(new Set([APP_VERSION]));
});
