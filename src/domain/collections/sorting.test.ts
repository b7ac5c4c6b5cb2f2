import { createRandom } from '@dev/demo/createRandom';
import { sortDescending, sortDescendingInChunks } from './sorting';

test.each([
    ['sortDescending', sortDescending],
    ['sortDescendingInChunks', sortDescendingInChunks],
])('%s equals a stable sort with a comparator', async (_name, sortItems) => {
    const random = createRandom(1);
    const values = Array.from({ length: 20_000 }, () => random.nextInteger(-10_000, 10_000) / 2);
    const indexes = values.map((_value, index) => index);
    const getValue = (index: number) => values[index] ?? 0;

    const sortedIndexes = await sortItems(indexes, getValue);

    expect(sortedIndexes).toEqual(indexes.sort((left, right) => getValue(right) - getValue(left)));
});
