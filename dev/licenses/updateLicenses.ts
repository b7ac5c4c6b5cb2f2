import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { collectLicenses } from './collectLicenses';

writeFileSync(
    path.join(__dirname, '../../src/assets/licenses.json'),
    `${JSON.stringify(collectLicenses(), null, 2)}\n`,
);
