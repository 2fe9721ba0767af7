import {fork} from 'node:child_process';
import {availableParallelism} from 'node:os';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {splitIntoChunks} from '@utils/splitIntoChunks';
import {
  addCleanup,
  CommandError,
  runCommand,
} from '../../dev/process/runCommand';
import {runSchedule} from './schedule/runSchedule';
import {listSeeds, mergeSummaries, type Summary} from './schedule/runSchedules';

function parsePositiveInteger(option: string, text: string) {
  if (!/^[1-9]\d*$/.test(text)) {
    throw new CommandError(
      `${option} must be a positive integer, not "${text}".`,
    );
  }
  return Number(text);
}

/** Fake timers are global, so parallel schedules need separate processes. */
function runWorker(seeds: number[]) {
  const worker = fork(path.join(__dirname, 'worker.ts'), {
    // The development builds of the Redux libraries are slower.
    env: {...process.env, NODE_ENV: 'production'},
  });
  addCleanup(async () => {
    worker.kill();
  });
  worker.send(seeds);
  return new Promise<Summary>((resolve, reject) => {
    worker.once('message', resolve);
    worker.once('close', code =>
      reject(new CommandError(`A worker exited with code ${code}.`)),
    );
  });
}

async function replaySchedule(seed: number) {
  const {trace, violation} = await runSchedule(seed);
  console.log(trace.join('\n'));
  if (violation !== null) {
    throw new CommandError(`Seed ${seed} failed: ${violation}`);
  }
  console.log(`Seed ${seed} passed.`);
}

async function runInParallel(scheduleCount: number) {
  const seedsPerWorker = Math.ceil(scheduleCount / availableParallelism());
  const {eventCounts, failures} = mergeSummaries(
    await Promise.all(
      splitIntoChunks(listSeeds(scheduleCount), seedsPerWorker).map(runWorker),
    ),
  );
  for (const [event, count] of Object.entries(eventCounts).sort()) {
    console.log(`${String(count).padStart(9)}  ${event}`);
  }
  if (failures.length > 0) {
    throw new CommandError(
      `${failures.length} of ${scheduleCount} schedules failed. Replay one with: npm run simulate -- --seed N`,
    );
  }
  console.log(`All ${scheduleCount} schedules passed.`);
}

runCommand(async () => {
  const {values} = parseArgs({
    options: {
      seed: {type: 'string'},
      count: {type: 'string', default: '10000'},
    },
  });
  await (values.seed === undefined
    ? runInParallel(parsePositiveInteger('--count', values.count))
    : replaySchedule(parsePositiveInteger('--seed', values.seed)));
  return 0;
});
