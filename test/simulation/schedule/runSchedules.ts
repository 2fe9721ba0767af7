import type {CommitPlanner} from '../model/MemoryServer';
import {runSchedule} from './runSchedule';

export interface Summary {
  failures: {seed: number; violation: string}[];
  eventCounts: Record<string, number>;
}

export function mergeSummaries(summaries: readonly Summary[]): Summary {
  const eventCounts: Record<string, number> = {};
  for (const [event, count] of summaries.flatMap(summary =>
    Object.entries(summary.eventCounts),
  )) {
    eventCounts[event] = (eventCounts[event] ?? 0) + count;
  }
  return {eventCounts, failures: summaries.flatMap(({failures}) => failures)};
}

export function listSeeds(scheduleCount: number) {
  return Array.from({length: scheduleCount}, (_, index) => index + 1);
}

export async function runSchedules(
  seeds: readonly number[],
  commitPlanner?: CommitPlanner,
) {
  const summaries: Summary[] = [];
  for (const seed of seeds) {
    const {violation, eventCounts} = await runSchedule(seed, commitPlanner);
    summaries.push({
      eventCounts,
      failures: violation === null ? [] : [{seed, violation}],
    });
  }
  return mergeSummaries(summaries);
}
