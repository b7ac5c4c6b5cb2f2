import type { Random } from '../demo/createRandom';

export const FAULTS = [
    'killBefore',
    'killAfter',
    'rejectBefore',
    'rejectAfter',
    'fullDisk',
    'corruptRow',
] as const;

export type Fault = (typeof FAULTS)[number];

type Operation = (...callArguments: unknown[]) => Promise<unknown>;

export interface FaultEffects {
    logEvent(message: string): void;
    killApp(): void;
    fillDisk(): void;
    corruptRow(): Promise<void>;
}

/** Delays the storage and file operations of one app process, and makes a chosen one fail. */
export class FaultInjector {
    isKilled = false;
    runningOperationCount = 0;
    private armedFault: { fault: Fault; remainingCount: number } | null = null;

    constructor(
        private readonly random: Random,
        private readonly maxLatencyMs: number,
        private readonly effects: FaultEffects,
    ) {}

    /** Injects `fault` into the operation that follows `skippedCount` others. */
    armFault(fault: Fault, skippedCount: number): void {
        this.armedFault = { fault, remainingCount: skippedCount };
    }

    /** Returns a copy of `service` whose methods `names` are subject to latency and faults. */
    wrapService<Service extends object>(service: Service, names: (keyof Service & string)[]): Service {
        const methods = names.map((name) => [
            name,
            (...callArguments: unknown[]) =>
                this.runOperation(name, () => (service[name] as Operation)(...callArguments)),
        ]);
        return { ...service, ...Object.fromEntries(methods) };
    }

    private takeFault(): Fault | null {
        if (!this.armedFault || this.armedFault.remainingCount-- > 0) {
            return null;
        }
        const { fault } = this.armedFault;
        this.armedFault = null;
        return fault;
    }

    /** Never resolves in a killed process. */
    private async waitForLatency(): Promise<void> {
        const latencyMs = this.random.nextInteger(0, this.maxLatencyMs);
        if (latencyMs > 0) {
            await new Promise((resolve) => setTimeout(resolve, latencyMs));
        }
        if (this.isKilled) {
            await new Promise(() => undefined);
        }
    }

    private async applyFault(fault: Fault, operationName: string): Promise<void> {
        this.effects.logEvent(`fault ${fault} in ${operationName}`);
        switch (fault) {
            case 'killBefore':
            case 'killAfter':
                this.effects.killApp();
                return new Promise(() => undefined);
            case 'rejectBefore':
            case 'rejectAfter':
                throw new Error(`EIO: injected fault in ${operationName}`);
            case 'fullDisk':
                return this.effects.fillDisk();
            case 'corruptRow':
                return this.effects.corruptRow();
        }
    }

    private async runOperation(name: string, operation: Operation): Promise<unknown> {
        this.runningOperationCount++;
        try {
            await this.waitForLatency();
            const fault = this.takeFault();
            const followsOperation = fault === 'killAfter' || fault === 'rejectAfter';
            if (fault && !followsOperation) {
                await this.applyFault(fault, name);
            }
            const result = await operation();
            if (followsOperation) {
                await this.applyFault(fault, name);
            }
            return result;
        } finally {
            await this.waitForLatency();
            this.runningOperationCount--;
        }
    }
}
