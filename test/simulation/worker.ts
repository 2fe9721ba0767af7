import {
  mergeSummaries,
  runSchedules,
  type Summary,
} from './schedule/runSchedules';

process.once('message', async (seeds: number[]) => {
  const summaries: Summary[] = [];
  for (const seed of seeds) {
    const summary = await runSchedules([seed]);
    summary.failures.forEach(({violation}) =>
      console.log(`Seed ${seed}: ${violation}`),
    );
    summaries.push(summary);
  }
  process.send?.(mergeSummaries(summaries), () => process.disconnect());
});
