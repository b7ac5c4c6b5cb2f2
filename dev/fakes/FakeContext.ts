import type { FakeAppLifecycle } from './createFakeAppLifecycle';
import type { FakeFileSystem } from './createFakeFileSystem';
import type { FakeNetwork } from './createFakeNetwork';

export type FakePlatform = 'ios' | 'android';

/** The parts of the fake device that other fakes depend on. */
export interface FakeContext {
    /** The platform whose limits the fakes reproduce. */
    platform: FakePlatform;
    appLifecycle: FakeAppLifecycle;
    fileSystem: FakeFileSystem;
    network: FakeNetwork;
}
