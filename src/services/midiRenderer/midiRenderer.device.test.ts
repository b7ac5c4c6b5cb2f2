import { Platform, TurboModuleRegistry } from 'react-native';
import { createFakeFileSystem } from '@dev/fakes/createFakeFileSystem';
import { createEmitter } from '@/domain/async/createEmitter';
import type { RenderProgress } from '@/specs/NativeMidiRenderer';
import type { MidiRenderer, RenderRequest } from './MidiRenderer';

const progressEmitter = createEmitter<RenderProgress>();
const nativeModule = {
    inspectSoundBank: jest.fn(async () => '{"presetCount":3}'),
    renderMidiFile: jest.fn(async (_renderId: string, ..._paths: string[]): Promise<void> => undefined),
    cancelRender: jest.fn(),
    onRenderProgress: (listener: (progress: RenderProgress) => void) => ({
        remove: progressEmitter.subscribe(listener),
    }),
};

const existingPaths = new Set<string>();
const nativeFileSystem = {
    MainBundlePath: '/bundle',
    CachesDirectoryPath: '/caches',
    exists: async (path: string) => existingPaths.has(path),
    copyFileAssets: jest.fn(async () => undefined),
    moveFile: async (_fromPath: string, toPath: string) => void existingPaths.add(toPath),
};

let renderer: MidiRenderer;

function renderFile(request: Partial<RenderRequest> = {}, reportProgress = jest.fn()): Promise<void> {
    const defaults = {
        midiPath: 'a.mid',
        bankPath: 'b.sf2',
        outputPath: 'c.wav',
        signal: new AbortController().signal,
    };
    return renderer.renderMidiFile({ ...defaults, ...request }, reportProgress);
}

beforeAll(async () => {
    jest.doMock('react-native-fs', () => nativeFileSystem);
    jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValueOnce(nativeModule as never);
    const { createDeviceMidiRenderer } = await import('./createDeviceMidiRenderer');
    renderer = createDeviceMidiRenderer({
        ...createFakeFileSystem(),
        getUrl: (path) => `file:///My%20App/${path}`,
    });
});

beforeEach(() => {
    jest.clearAllMocks();
    existingPaths.clear();
});

test('the module receives decoded absolute paths', async () => {
    await renderFile();

    expect(nativeModule.renderMidiFile).toHaveBeenCalledWith(
        expect.any(String),
        '/My App/a.mid',
        '/My App/b.sf2',
        '/My App/c.wav',
    );
});

test("the module's report is parsed", async () => {
    expect(await renderer.inspectSoundBank('b.sf2')).toEqual({ presetCount: 3 });
});

test('the built-in bank is read from the bundle on iOS, and copied from the assets once on Android', async () => {
    await Promise.all([renderFile({ bankPath: null }), renderFile({ bankPath: null })]);

    const isIos = Platform.OS === 'ios';
    const expectedPath = isIos ? '/bundle/GeneralUser.sf2' : '/caches/generaluser-1.471.sf2';
    expect(nativeModule.renderMidiFile.mock.calls.map(([, , bankPath]) => bankPath)).toEqual([
        expectedPath,
        expectedPath,
    ]);
    expect(nativeFileSystem.copyFileAssets).toHaveBeenCalledTimes(isIos ? 0 : 1);
});

test('a render reports only its own progress', async () => {
    nativeModule.renderMidiFile.mockImplementationOnce(async (renderId) => {
        progressEmitter.emit({ renderId: 'another', fraction: 0.9 });
        progressEmitter.emit({ renderId, fraction: 0.2 });
    });
    const reportProgress = jest.fn();

    await renderFile({}, reportProgress);

    expect(reportProgress.mock.calls).toEqual([[0.2]]);
});

test('aborting cancels the native render', async () => {
    const controller = new AbortController();
    nativeModule.renderMidiFile.mockImplementationOnce(async () => controller.abort());

    await renderFile({ signal: controller.signal });

    expect(nativeModule.cancelRender).toHaveBeenCalledWith(nativeModule.renderMidiFile.mock.calls[0]?.[0]);
});

test('a render that is already aborted does not start', async () => {
    const controller = new AbortController();
    controller.abort();

    await expect(renderFile({ signal: controller.signal })).rejects.toThrow('aborted');
    expect(nativeModule.renderMidiFile).not.toHaveBeenCalled();
});
