import {randomInt} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import getPort from 'get-port';
import {REQUEST_SCHEMAS, type CallableName} from '@ledger/api';
import {clearRateLimits} from '../../dev/backend/clearRateLimits';
import {connectAdmin} from '../../dev/backend/connectAdmin';
import {setTriggersEnabled} from '../../dev/backend/setTriggersEnabled';
import {startEmulators} from '../../dev/backend/startEmulators';
import {writeEmulatorProject} from '../../dev/backend/writeEmulatorProject';
import {createCallableClient} from '../../dev/client/createCallableClient';
import {startInbox} from '../../dev/inbox/startInbox';
import {CACHE_DIRECTORY} from '../../dev/paths';
import {DEVELOPMENT_PORTS, LOOPBACK_HOST, type Ports} from '../../dev/ports';
import {isHttpServerUp} from '../../dev/process/httpServers';
import {assertEmulatorsInstalled} from '../../dev/process/prerequisites';
import {addCleanup} from '../../dev/process/runCommand';

const RUNS_DIRECTORY = path.join(CACHE_DIRECTORY, 'test');
const SERVED_STACK_FILE = path.join(RUNS_DIRECTORY, 'served-stack.json');

// Below the ephemeral range, so that no outgoing connection takes a port
// between its allocation and the start of its emulator.
const MIN_PORT = 10_000;
const MAX_PORT = 32_000;

export interface TestStack {
  projectDirectory: string;
  ports: Ports;
}

async function allocatePorts(): Promise<Ports> {
  const ports = {...DEVELOPMENT_PORTS};
  let candidatePort = randomInt(MIN_PORT, MAX_PORT);
  for (const name of Object.keys(ports) as (keyof Ports)[]) {
    ports[name] = await getPort({host: LOOPBACK_HOST, port: candidatePort++});
  }
  return ports;
}

/** Allocates free ports and a directory, which is removed when the command ends. */
export async function allocateStack(): Promise<TestStack> {
  await mkdir(RUNS_DIRECTORY, {recursive: true});
  const projectDirectory = await mkdtemp(path.join(RUNS_DIRECTORY, 'run-'));
  addCleanup(() => rm(projectDirectory, {recursive: true, force: true}));
  return {projectDirectory, ports: await allocatePorts()};
}

/** Starts the inbox and the emulators until the command ends. */
export async function startStack(stack: TestStack) {
  assertEmulatorsInstalled();
  await startInbox(stack.ports);
  return startEmulators(stack);
}

/**
 * Starts the process of every callable with a request that it refuses. On a
 * busy machine, a cold start can exceed the app's request timeout.
 */
export async function warmUpCallables({ports}: TestStack) {
  const client = createCallableClient(ports);
  const names = Object.keys(REQUEST_SCHEMAS) as CallableName[];
  await Promise.allSettled(names.map(name => client.callUnchecked(name, {})));
}

/** Makes later runs in this checkout reuse `stack`. */
export async function publishServedStack(stack: TestStack) {
  await writeFile(SERVED_STACK_FILE, JSON.stringify(stack));
  addCleanup(() => rm(SERVED_STACK_FILE, {force: true}));
}

export async function findServedStack(): Promise<TestStack | null> {
  if (!existsSync(SERVED_STACK_FILE)) {
    return null;
  }
  const stack: TestStack = JSON.parse(
    await readFile(SERVED_STACK_FILE, 'utf8'),
  );
  // The file outlives a killed `serve` command.
  return (await isHttpServerUp(stack.ports.inbox)) ? stack : null;
}

/** Loads the current rules and functions into a running stack. */
export async function refreshStack({projectDirectory, ports}: TestStack) {
  const bundleFile = path.join(projectDirectory, 'functions/index.js');
  const previousBundle = await readFile(bundleFile);
  await writeEmulatorProject(projectDirectory, ports);
  // A reload restarts every function process, so unchanged code skips it.
  if (!previousBundle.equals(await readFile(bundleFile))) {
    await setTriggersEnabled(ports, false);
    await setTriggersEnabled(ports, true);
  }
  // Every run counts against the same IP address.
  await clearRateLimits(connectAdmin(ports).adminFirestore);
}
