import {setTriggersEnabled} from '../../dev/backend/setTriggersEnabled';
import {ports} from './ports';

/** Affects the whole stack, so only the tampering suite may call it. */
export async function runWithoutTriggers<Result>(
  action: () => Promise<Result>,
) {
  await setTriggersEnabled(ports, false);
  try {
    return await action();
  } finally {
    await setTriggersEnabled(ports, true);
  }
}
