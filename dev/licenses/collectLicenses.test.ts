import licenses from '@/assets/licenses.json';
import { collectLicenses } from './collectLicenses';

test('the bundled licenses match the dependencies (update them with `npx tsx dev/licenses/updateLicenses.ts`)', () => {
    expect(licenses).toEqual(collectLicenses());
});
