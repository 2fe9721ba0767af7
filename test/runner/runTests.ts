import {rm} from 'node:fs/promises';
import {getEmulatorEnvironment} from '../../dev/backend/settings';
import {formatLogTail, getLogFile} from '../../dev/backend/startEmulators';
import {getLoopbackUrl} from '../../dev/ports';
import {CommandError, runCommand} from '../../dev/process/runCommand';
import {runProgram} from '../../dev/process/runProgram';
import {buildApp, serveApp} from './browserBuild';
import {findChromium} from './findChromium';
import {
  allocateStack,
  findServedStack,
  publishServedStack,
  refreshStack,
  startStack,
  warmUpCallables,
  type TestStack,
} from './testStack';

// A run is too short for the Firestore emulator to recover the CPU time of the
// JVM's optimizing compiler and parallel garbage collector.
process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

interface TestRun {
  stack: TestStack;
  /** Whether a `serve` command owns the stack. */
  isStackServed: boolean;
  /** Passed on to Jest or Playwright. */
  extraArguments: string[];
}

/** Project names; empty if every test passed. */
type FailedProjects = string[];

// This file switches triggers off, so no other test may use the stack meanwhile.
const NO_TRIGGERS_PATTERN = 'withoutTriggers';

function getTestEnvironment({ports}: TestStack) {
  return {
    ...getEmulatorEnvironment(ports),
    TALLYPOT_TEST_PORTS: JSON.stringify(ports),
  };
}

async function runJest(
  {stack, extraArguments}: TestRun,
  project: string,
  options: string[],
): Promise<FailedProjects> {
  // `options` ends the list of projects, which would swallow a path pattern.
  const hasPassed = await runProgram(
    'jest',
    ['--selectProjects', project, ...options, ...extraArguments],
    getTestEnvironment(stack),
  );
  return hasPassed ? [] : [project];
}

async function runPlaywright(
  {stack, extraArguments}: TestRun,
  projectPrefix: string,
): Promise<FailedProjects> {
  const hasPassed = await runProgram(
    'playwright',
    ['test', ...extraArguments, `--project=${projectPrefix}*`],
    // Tests compute dates in the time zone that devices use by default.
    {...getTestEnvironment(stack), TZ: 'UTC'},
  );
  return hasPassed ? [] : [projectPrefix];
}

function runEmulatorProject(
  run: TestRun,
  project: string,
  ...options: string[]
) {
  return runJest(run, project, [
    // Server tests share per-IP counters, and tampering tests switch triggers.
    '--runInBand',
    // The Firestore SDK leaves a 45 s timer behind each closed WebChannel.
    '--forceExit',
    ...options,
  ]);
}

async function prepareBackend({stack, isStackServed}: TestRun) {
  await (isStackServed ? refreshStack(stack) : startStack(stack));
}

async function prepareBackendAndApp(run: TestRun) {
  await Promise.all([prepareBackend(run), buildApp(run.stack)]);
  await Promise.all([warmUpCallables(run.stack), serveApp(run.stack)]);
}

async function runServerSuite(run: TestRun, project: string) {
  await prepareBackend(run);
  return runEmulatorProject(run, project);
}

async function runBrowserSuite(run: TestRun, projectPrefix: string) {
  findChromium();
  await prepareBackendAndApp(run);
  return runPlaywright(run, projectPrefix);
}

/** Overlaps just enough suites to keep two cores busy. */
async function runAllSuites(run: TestRun) {
  findChromium();
  const nativeSuite = runJest(run, 'native', ['--runInBand']);
  await prepareBackendAndApp(run);
  const tamperingSuite = runEmulatorProject(
    run,
    'tampering',
    `--testPathIgnorePatterns=${NO_TRIGGERS_PATTERN}`,
  );
  const results = [
    await runEmulatorProject(run, 'server'),
    await runPlaywright(run, 'browser'),
    await nativeSuite,
    await tamperingSuite,
  ];
  const finalResults = await Promise.all([
    runEmulatorProject(
      run,
      'tampering',
      `--testPathPattern=${NO_TRIGGERS_PATTERN}`,
    ),
    runJest(run, 'unit', ['--maxWorkers=2']),
  ]);
  return [...new Set([...results, ...finalResults].flat())];
}

const SUITES: Record<string, (run: TestRun) => Promise<FailedProjects>> = {
  all: runAllSuites,
  server: run => runServerSuite(run, 'server'),
  tampering: run => runServerSuite(run, 'tampering'),
  browser: run => runBrowserSuite(run, 'browser'),
  screenshots: run => runBrowserSuite(run, 'screenshots'),
};

async function serveStack() {
  if (await findServedStack()) {
    throw new CommandError('This checkout already serves a test stack.');
  }
  const stack = await allocateStack();
  const emulators = await startStack(stack);
  await publishServedStack(stack);
  console.log(`Test runs in this checkout reuse this stack until Ctrl-C (pid ${process.pid}).
  Inbox  ${getLoopbackUrl(stack.ports.inbox)}
  Log    ${getLogFile(stack.projectDirectory)}`);
  return emulators.waitForCrash();
}

runCommand(async () => {
  const [command = '', ...extraArguments] = process.argv.slice(2);
  if (command === 'serve') {
    return serveStack();
  }
  const runSuite = SUITES[command];
  if (!runSuite) {
    throw new CommandError(
      `Usage: runTests.ts <${Object.keys(SUITES).join('|')}|serve> [arguments]`,
    );
  }

  const servedStack = await findServedStack();
  const stack = servedStack ?? (await allocateStack());
  const isStackServed = servedStack !== null;
  const failedProjects = await runSuite({stack, isStackServed, extraArguments});
  if (failedProjects.length > 0) {
    console.error(
      `\n${formatLogTail(stack.projectDirectory)}\n\nTests failed in: ${failedProjects.join(', ')}.`,
    );
    return 1;
  }
  if (!isStackServed) {
    await rm(getLogFile(stack.projectDirectory));
  }
  return 0;
});
