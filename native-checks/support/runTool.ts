import { spawnSync } from 'node:child_process';
import { ROOT_DIRECTORY } from './projectFiles';

export const REACT_NATIVE_CLI = 'node_modules/.bin/react-native';

/** Runs `command` and returns its output. Throws, with that output, if it fails. */
export function runTool(command: string, commandArguments: string[], cwd = ROOT_DIRECTORY): string {
    const { status, error, stdout, stderr } = spawnSync(command, commandArguments, {
        cwd,
        encoding: 'utf8',
        // Jest sets NODE_ENV to `test`, which Babel would apply to a release bundle.
        env: { ...process.env, NODE_ENV: 'production' },
    });
    if (status !== 0) {
        throw new Error(`${command} failed: ${error?.message ?? stdout + stderr}`);
    }
    return stdout;
}
