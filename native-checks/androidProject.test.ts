import path from 'node:path';
import { DOMParser } from '@xmldom/xmldom';
import { name as appName } from '../app.json';
import { listCaptures, listProjectFiles, readProjectFile, ROOT_DIRECTORY } from './support/projectFiles';
import { getPackageAssets } from './support/xcodeProject';

const MAIN_DIRECTORY = 'android/app/src/main';
const PACKAGE_DIRECTORY = `${MAIN_DIRECTORY}/java/app/starling/player`;
const COMPONENT_CLASS = /:\s+(ReactActivity|BroadcastReceiver|AppWidgetProvider|\w*Service)\(\)/;

const XML_PATHS = listProjectFiles(MAIN_DIRECTORY, /\.xml$/);
const KOTLIN_PATHS = listProjectFiles(MAIN_DIRECTORY, /\.kt$/);

function parseXmlFile(filePath: string): Element {
    const errorHandler = (_level: string, message: string) => {
        throw new Error(`${filePath}: ${message}`);
    };
    return new DOMParser({ errorHandler }).parseFromString(readProjectFile(filePath), 'text/xml')
        .documentElement;
}

function listElements(parent: Element, ...tagNames: string[]): Element[] {
    return tagNames.flatMap((tagName) => Array.from(parent.getElementsByTagName(tagName)));
}

const getName = (element: Element) => element.getAttribute('android:name');

/** Lists the resources that `filePath` defines, as `type/name`. */
function listDefinedResources(filePath: string): string[] {
    const [directoryType] = path.basename(path.dirname(filePath)).split('-');
    if (directoryType === 'values') {
        return listElements(parseXmlFile(filePath), '*').map(
            (element) => `${element.tagName}/${element.getAttribute('name')}`,
        );
    }
    return [
        `${directoryType}/${path.parse(filePath).name}`,
        ...listCaptures(readProjectFile(filePath), /@\+(id\/\w+)/g),
    ];
}

/** Lists the app's own resources that `filePath` uses. Those of AppCompat start with `abc_`. */
function listUsedResources(filePath: string): string[] {
    const text = readProjectFile(filePath);
    return [
        ...listCaptures(text, /[">]@(\w+\/(?!abc_)[\w.]+)/g),
        ...listCaptures(text, /(?<![\w.])R\.(\w+\.\w+)/g).map((reference) => reference.replace('.', '/')),
    ];
}

const manifest = parseXmlFile(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const components = listElements(manifest, 'activity', 'receiver', 'service');
const appGradleText = readProjectFile('android/app/build.gradle');

test.each(XML_PATHS)('%s is well-formed', (filePath) => {
    expect(() => parseXmlFile(filePath)).not.toThrow();
});

test('every resource that XML or Kotlin uses is defined', () => {
    const defined = listProjectFiles(`${MAIN_DIRECTORY}/res`, /\.(xml|png)$/).flatMap(listDefinedResources);

    const used = [...XML_PATHS, ...KOTLIN_PATHS].flatMap(listUsedResources);

    expect(used.filter((resource) => !defined.includes(resource))).toEqual([]);
});

describe('the manifest', () => {
    test('declares exactly the activities, receivers and services that the Kotlin code has', () => {
        const expected = KOTLIN_PATHS.filter((filePath) => COMPONENT_CLASS.test(readProjectFile(filePath)));

        const declared = components
            .map(getName)
            .filter((name) => name?.startsWith('.'))
            .map((name) => `${PACKAGE_DIRECTORY}${name?.replaceAll('.', '/')}.kt`);

        expect(declared.sort()).toEqual(expected.sort());
    });

    test('exports only the main activity', () => {
        const exported = components.filter(
            (component) => component.getAttribute('android:exported') !== 'false',
        );

        expect(exported.map(getName)).toEqual(['.MainActivity']);
    });

    test("gives the widget's rating receiver no intent filter", () => {
        const unfiltered = components.filter(
            (component) => listElements(component, 'intent-filter').length === 0,
        );

        expect(unfiltered.map(getName)).toContain('.companion.WidgetRatingReceiver');
    });

    test('requests only the permissions that the app uses', () => {
        const requested = listElements(manifest, 'uses-permission').filter(
            (element) => !element.hasAttribute('tools:node'),
        );

        expect(requested.map((element) => getName(element)?.replace('android.permission.', ''))).toEqual([
            'INTERNET',
            'FOREGROUND_SERVICE',
            'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
            'POST_NOTIFICATIONS',
            'READ_MEDIA_AUDIO',
            'READ_EXTERNAL_STORAGE',
            'SCHEDULE_EXACT_ALARM',
        ]);
    });

    test('opens starlingplayer links and the files of other apps', () => {
        const schemes = listElements(manifest, 'data').map((element) =>
            element.getAttribute('android:scheme'),
        );

        expect(schemes.filter(Boolean)).toEqual(['starlingplayer', 'content']);
    });
});

test.each(['backup_rules', 'data_extraction_rules'])('%s includes only files/backups/', (resourceName) => {
    const rules = listElements(parseXmlFile(`${MAIN_DIRECTORY}/res/xml/${resourceName}.xml`), 'include');

    const includedPaths = rules.map((rule) => `${rule.getAttribute('domain')}:${rule.getAttribute('path')}`);

    expect(new Set(includedPaths)).toEqual(new Set(['file:backups/']));
});

test('Gradle bundles the same package files as the iOS app', () => {
    const sourcePaths = listCaptures(appGradleText, /^ +"(.+)": ".+",$/gm);
    const assetPaths = listCaptures(appGradleText, /^ +".+": "(.+)",$/gm);

    expect({
        sourcePaths: sourcePaths.map((sourcePath) => path.join(ROOT_DIRECTORY, 'node_modules', sourcePath)),
        fileNames: assetPaths.map((assetPath) => path.basename(assetPath)),
    }).toEqual(getPackageAssets('Starling'));
});

test('a release build is not signed with the debug key', () => {
    expect(appGradleText).not.toContain('signingConfigs.debug');
});

test('MainActivity renders the component that index.js registers', () => {
    expect(readProjectFile(`${PACKAGE_DIRECTORY}/MainActivity.kt`)).toContain(
        `getMainComponentName(): String = "${appName}"`,
    );
});

test('Kotlin starts exactly the headless tasks that the services register', () => {
    const listTaskNames = (filePaths: string[]) =>
        filePaths
            .flatMap((filePath) => listCaptures(readProjectFile(filePath), /TASK_NAME = ["'](\w+)/g))
            .sort();

    const startedNames = listTaskNames(KOTLIN_PATHS);

    expect(startedNames).not.toEqual([]);
    expect(startedNames).toEqual(listTaskNames(listProjectFiles('src/services', /\.ts$/)));
});
