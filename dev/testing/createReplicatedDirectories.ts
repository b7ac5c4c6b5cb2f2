import { SyncError } from '@/domain/sync/SyncError';
import type { Random } from '../demo/createRandom';
import { createFakeSyncDirectory, type FakeSyncDirectory } from '../fakes/createFakeSyncDirectory';

const MAX_DELIVERY_DELAY_MS = 60_000;
const FAULT_PROBABILITY = 0.15;

/**
 * Returns each device's copy of a directory that an unreliable provider replicates. Files and deletions
 * arrive late and in any order, some files arrive twice or truncated at first, and some writes are interrupted.
 */
export function createReplicatedDirectories(replicaCount: number, random: Random): FakeSyncDirectory[] {
    const replicas = Array.from({ length: replicaCount }, createFakeSyncDirectory);
    const hasFault = () => random.nextFraction() < FAULT_PROBABILITY;
    const truncateText = (text: string) => text.slice(0, random.nextInteger(0, text.length - 1));
    const runLater = (task: () => void) => setTimeout(task, random.nextInteger(0, MAX_DELIVERY_DELAY_MS));

    function deliverFile(files: Map<string, string>, name: string, text: string): void {
        if (hasFault()) {
            files.set(name, truncateText(text));
            runLater(() => deliverFile(files, name, text));
            return;
        }
        files.set(name, text);
        if (hasFault()) {
            files.set(name.replace('.json', ' (1).json'), text);
        }
    }

    return replicas.map((replica) => {
        const otherReplicas = replicas.filter((other) => other !== replica);
        return {
            ...replica,
            async writeFile(name, text) {
                const writtenText = hasFault() ? truncateText(text) : text;
                await replica.writeFile(name, writtenText);
                otherReplicas.forEach((other) => runLater(() => deliverFile(other.files, name, writtenText)));
                if (writtenText !== text) {
                    throw new SyncError('unreachable', `Writing ${name} was interrupted`);
                }
            },
            async deleteFile(name) {
                await replica.deleteFile(name);
                otherReplicas.forEach((other) => runLater(() => other.files.delete(name)));
            },
        };
    });
}
