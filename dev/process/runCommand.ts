import {constants} from 'node:os';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

type Cleanup = () => Promise<unknown>;

/** A failure that the developer can fix: printed without a stack trace. */
export class CommandError extends Error {}

const cleanups: Cleanup[] = [];
let isExiting = false;

/** Cleanups run in reverse order when the command ends, for any reason. */
export function addCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

/** Keeps an interrupted command from going on to its next step. */
export function throwIfExiting(): void {
  if (isExiting) {
    throw new CommandError('The command is exiting.');
  }
}

async function cleanUpAndExit(exitCode: number): Promise<void> {
  if (isExiting) {
    return;
  }
  isExiting = true;
  while (cleanups.length > 0) {
    await cleanups.pop()?.().catch(console.error);
  }
  process.exit(exitCode);
}

function exitWithError(error: unknown): void {
  // During shutdown, pending work fails because its servers are gone.
  if (!isExiting) {
    console.error(error instanceof CommandError ? error.message : error);
  }
  void cleanUpAndExit(1);
}

function exitOnSignal(signal: NodeJS.Signals): void {
  if (!isExiting) {
    console.log('\nStopping…');
  }
  void cleanUpAndExit(128 + constants.signals[signal]);
}

/** Runs `main` as the whole process; its result is the exit code. */
export function runCommand(main: () => Promise<number>): void {
  for (const signal of STOP_SIGNALS) {
    process.on(signal, exitOnSignal);
  }
  process.on('uncaughtException', exitWithError);
  main().then(cleanUpAndExit, exitWithError);
}
