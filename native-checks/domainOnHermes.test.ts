import { readFileSync } from 'node:fs';
import path from 'node:path';
import { toBase64 } from '@exodus/bytes/base64.js';
import { runOnHermes } from '../bench/runOnHermes';
import { computeOutcome, findReader, FIXTURE_READERS, type Outcome } from './hermes/fixtureReaders';
import { listProjectFiles, readProjectFile, ROOT_DIRECTORY } from './support/projectFiles';
import { runTool } from './support/runTool';

const BUNDLE_PATH = 'build/bundles/domain.js';
const FIXTURE_DIRECTORY = 'dev/fixtures';
const FIXTURE_PATHS = listProjectFiles(FIXTURE_DIRECTORY, /(?<!\/expected\.json)$/)
    .map((filePath) => path.relative(FIXTURE_DIRECTORY, filePath))
    .filter(findReader);

let hermesOutcomes: Map<string, Outcome>;

function readFixtureBytes(fixturePath: string): Uint8Array {
    return new Uint8Array(readFileSync(path.join(ROOT_DIRECTORY, FIXTURE_DIRECTORY, fixturePath)));
}

beforeAll(() => {
    runTool('node_modules/.bin/tsx', ['native-checks/hermes/writeBundle.ts', BUNDLE_PATH]);
    const fixtures = FIXTURE_PATHS.map((fixturePath) => [
        fixturePath,
        toBase64(readFixtureBytes(fixturePath)),
    ]);
    hermesOutcomes = new Map(runOnHermes(readProjectFile(BUNDLE_PATH), Object.fromEntries(fixtures)));
});

test.each(Object.keys(FIXTURE_READERS))('Hermes reads at least one fixture of %s', (prefix) => {
    const outcomes = FIXTURE_PATHS.filter((fixturePath) => fixturePath.startsWith(prefix)).map(
        (fixturePath) => hermesOutcomes.get(fixturePath),
    );

    expect(outcomes).toContainEqual({ result: expect.anything() });
});

test.each(FIXTURE_PATHS)('%s has the same outcome on Hermes as on Node', async (fixturePath) => {
    const expected = await computeOutcome(fixturePath, readFixtureBytes(fixturePath));

    expect(hermesOutcomes.get(fixturePath)).toEqual(expected);
});
