import { createTerminal } from './createTerminal';
import { runCommand } from './runCommand';

// npm runs scripts in the project's root, but relative paths refer to where the user typed the command.
process.chdir(process.env.INIT_CWD ?? '.');

runCommand(process.argv.slice(2), createTerminal()).then((exitCode) => {
    process.exitCode = exitCode;
});
