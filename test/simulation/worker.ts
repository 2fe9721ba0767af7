import {runSchedules} from './schedule/runSchedules';

process.once('message', async (seeds: number[]) => {
  process.send?.(await runSchedules(seeds), () => process.disconnect());
});
