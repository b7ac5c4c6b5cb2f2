// Runs on Hermes, with no globals but those that React Native adds.
import '../../bench/hermes/installGlobals';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { runToCompletion } from '../../bench/hermes/eventLoop';
import { computeOutcome } from './fixtureReaders';

/** The Base64 content of each fixture, by path. */
declare const runOptions: Record<string, string>;

for (const [fixturePath, base64] of Object.entries(runOptions)) {
    const outcome = runToCompletion(() => computeOutcome(fixturePath, fromBase64(base64)));
    print(JSON.stringify([fixturePath, outcome]));
}
