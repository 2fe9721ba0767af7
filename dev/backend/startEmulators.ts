import {fork} from 'node:child_process';
import {once} from 'node:events';
import {mkdirSync, openSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {PROJECT_ID, type Ports} from '../ports';
import {addCleanup, CommandError} from '../process/runCommand';
import {writeEmulatorProject} from './writeEmulatorProject';

const LOG_TAIL_LINE_COUNT = 40;
const LOAD_FAILURE_MESSAGE = 'Failed to load function definition';
const ROUTINE_LOG_LINE =
  /Beginning execution|Finished "|verification passed|Loaded environment variables|function initialized/;

const CLI_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  // Seconds. The default of 10 expires on a loaded machine.
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  // Discovery through a file opens no port for concurrent suites to collide on.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  // The emulator starts one process per concurrent invocation.
  FUNCTIONS_EMULATOR_PARALLEL: '8',
};

interface EmulatorOptions {
  /** Receives the generated Firebase project. */
  projectDirectory: string;
  ports: Ports;
  /** When set, data is imported from it on start and exported to it on exit. */
  dataDirectory?: string;
}

interface RunningEmulators {
  /** Rejects, with the end of the log, if the emulators exit on their own. */
  waitForCrash(): Promise<never>;
}

/** Beside the project directory, so that the log outlives a temporary one. */
export function getLogFile(projectDirectory: string): string {
  return `${projectDirectory}.log`;
}

export function formatLogTail(projectDirectory: string): string {
  const logFile = getLogFile(projectDirectory);
  const lines = readFileSync(logFile, 'utf8')
    .trimEnd()
    .split('\n')
    .filter(line => !ROUTINE_LOG_LINE.test(line));
  return [`End of ${logFile}:`, ...lines.slice(-LOG_TAIL_LINE_COUNT)].join(
    '\n',
  );
}

/** Starts the Auth, Firestore and Functions emulators until the command ends. */
export async function startEmulators({
  projectDirectory,
  ports,
  dataDirectory,
}: EmulatorOptions): Promise<RunningEmulators> {
  await writeEmulatorProject(projectDirectory, ports);

  const cliArguments = [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--project=${PROJECT_ID}`,
    '--non-interactive',
  ];
  if (dataDirectory) {
    mkdirSync(dataDirectory, {recursive: true});
    cliArguments.push(`--import=${dataDirectory}`, '--export-on-exit');
  }

  const logFile = getLogFile(projectDirectory);
  const logDescriptor = openSync(logFile, 'w');
  const supervisor = fork(
    path.join(__dirname, 'emulatorSupervisor.ts'),
    cliArguments,
    {
      cwd: projectDirectory,
      env: {...process.env, ...CLI_ENVIRONMENT},
      stdio: ['ignore', logDescriptor, logDescriptor, 'ipc'],
      // Keeps the terminal's Ctrl-C from reaching the CLI directly.
      detached: true,
    },
  );
  const exited = once(supervisor, 'exit');
  addCleanup(async () => {
    if (supervisor.connected) {
      supervisor.disconnect();
    }
    await exited;
  });

  async function waitForCrash(): Promise<never> {
    await exited;
    throw new CommandError(
      `The Firebase emulators exited. ${formatLogTail(projectDirectory)}`,
    );
  }

  await Promise.race([once(supervisor, 'message'), waitForCrash()]);
  // The CLI reports readiness even when the functions failed to load.
  if (readFileSync(logFile, 'utf8').includes(LOAD_FAILURE_MESSAGE)) {
    throw new CommandError(
      `The functions failed to load. ${formatLogTail(projectDirectory)}`,
    );
  }
  return {waitForCrash};
}
