import { createRandom } from '../demo/createRandom';
import { runSequence } from './runSequence';

const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCE_COUNT ?? 100);
const FIRST_SEED = Number(process.env.FAULT_FIRST_SEED ?? 1);
const SEEDS = Array.from({ length: SEQUENCE_COUNT }, (_, index) => FIRST_SEED + index);

test.each(SEEDS)('no fault loses a rating or leaves a stray file (seed %d)', async (seed) => {
    // Ids decide the keys of rows and the names of files. Jest gives each test file its own `Math`.
    Math.random = createRandom(-seed).nextFraction;

    await expect(runSequence(seed)).resolves.toBeUndefined();
});
