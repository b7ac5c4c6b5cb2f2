// Metro needs its own process: under Jest, Babel would apply its test configuration.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildBundle } from '../../bench/runOnHermes';

const [outputPath = ''] = process.argv.slice(2);

buildBundle('native-checks/hermes/main.ts').then((bundle) => {
    mkdirSync(path.dirname(outputPath), { recursive: true });
    writeFileSync(outputPath, bundle);
});
