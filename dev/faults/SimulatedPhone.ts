import type { AppStore } from '@/store/createStore';
import type { Random } from '../demo/createRandom';
import { createFakeCloud } from '../fakes/createFakeCloud';
import { DEFAULT_FREE_BYTE_COUNT } from '../fakes/createFakeFileSystem';
import type { FakeServices } from '../fakes/createFakeServices';
import type { FakePlatform } from '../fakes/FakeContext';
import { createTestDevice, SETTLE_MS, type TestDevice } from '../testing/createTestDevice';
import { CORRUPTIONS } from './corruptions';
import { FaultInjector, type FaultEffects } from './FaultInjector';

const MAX_LATENCIES_MS = [0, 2, 20];

interface CorruptRow {
    key: string;
    text: string;
    intactText: string;
}

export interface AppProcess {
    store: AppStore;
    injector: FaultInjector;
}

function wrapServices(services: FakeServices, injector: FaultInjector): Partial<FakeServices> {
    const { storage, fileSystem, companion, cloud } = services;
    const openFile = async (path: string) =>
        injector.wrapService(await fileSystem.openFile(path), ['readRange']);
    return {
        storage: injector.wrapService(storage, ['getAllKeys', 'getMany', 'setMany', 'removeMany']),
        fileSystem: injector.wrapService({ ...fileSystem, openFile }, [
            'hasFile',
            'openFile',
            'listFiles',
            'writeFile',
            'appendFile',
            'moveFile',
            'deleteFile',
            'copyExternalFile',
            'releaseExternalFile',
            'hashFile',
            'getFreeByteCount',
        ]),
        companion: injector.wrapService(companion, ['publishSnapshot', 'readEvents', 'deleteEvents']),
        cloud: createFakeCloud(
            services,
            injector.wrapService(cloud.directory, ['listFiles', 'readFile', 'writeFile', 'deleteFile']),
        ),
    };
}

/** A test device on which each app process has its own `FaultInjector`. */
export class SimulatedPhone implements FaultEffects {
    /** The fakes themselves, without latency or faults. */
    readonly services: FakeServices;
    readonly eventLog: string[] = [];
    private readonly device: TestDevice;
    private readonly corruptRows = new Map<string, CorruptRow>();
    private readonly lostRows: CorruptRow[] = [];
    private injector: FaultInjector | undefined;

    constructor(
        platform: FakePlatform,
        private readonly random: Random,
    ) {
        this.device = createTestDevice(platform);
        this.services = { ...this.device.services };
    }

    logEvent(message: string): void {
        this.eventLog.push(`${Date.now()} ${message}`);
    }

    /** Starts a process, without waiting for its launch. */
    startApp(): AppProcess {
        this.injector = new FaultInjector(this.random, this.random.pickItem(MAX_LATENCIES_MS), this);
        const storage = { ...this.services.storage, getMany: (keys: string[]) => this.readRows(keys) };
        Object.assign(this.device.services, wrapServices({ ...this.services, storage }, this.injector));
        return { store: this.device.startApp(), injector: this.injector };
    }

    killApp(): void {
        this.device.killApp();
        if (this.injector) {
            this.injector.isKilled = true;
        }
    }

    async waitUntilIdle(): Promise<void> {
        // An operation can start a debounced listener, so one idle moment is not enough.
        for (let idleCount = 0; idleCount < 2 && !this.injector?.isKilled;) {
            await jest.advanceTimersByTimeAsync(SETTLE_MS);
            idleCount = this.injector?.runningOperationCount === 0 ? idleCount + 1 : 0;
        }
    }

    fillDisk(): void {
        this.services.storage.faults.failsWrites = true;
        this.services.fileSystem.setFreeByteCount(this.random.nextInteger(0, 50));
    }

    freeDisk(): void {
        this.services.storage.faults.failsWrites = false;
        this.services.fileSystem.setFreeByteCount(DEFAULT_FREE_BYTE_COUNT);
    }

    /** Damages a random row, which half of the time is one with ratings. */
    async corruptRow(): Promise<void> {
        const { storage } = this.services;
        const prefix = this.random.pickItem(['', 'ratings/']);
        const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
        if (keys.length === 0 || storage.faults.failsWrites) {
            return;
        }
        const key = this.random.pickItem(keys);
        const intactText = await this.readIntactText(key);
        const [corruptionName, corruptText] = this.random.pickItem(Object.entries(CORRUPTIONS));
        const text = corruptText(intactText);
        this.logEvent(`corrupt row ${key}: ${corruptionName}`);
        this.corruptRows.set(key, { key, text, intactText });
        await storage.setMany({ [key]: text });
    }

    /** Android deletes a database that it finds corrupt. */
    async clearStorage(): Promise<void> {
        this.freeDisk();
        await this.services.storage.removeMany(await this.services.storage.getAllKeys());
    }

    /** Returns the damaged rows that the app has read since the last call. */
    takeLostRows(): CorruptRow[] {
        return this.lostRows.splice(0);
    }

    /** A damaged row loses nothing if the app overwrites it before its next launch. */
    private async readRows(keys: string[]): Promise<Record<string, string | null>> {
        const texts = await this.services.storage.getMany(keys);
        this.lostRows.push(...[...this.corruptRows.values()].filter(({ key, text }) => texts[key] === text));
        return texts;
    }

    private async readIntactText(key: string): Promise<string> {
        const text = (await this.services.storage.getMany([key]))[key] ?? '';
        const corruptRow = this.corruptRows.get(key);
        return corruptRow?.text === text ? corruptRow.intactText : text;
    }
}
