import {secondsInYear} from 'date-fns/constants';
import type {Action} from './Simulation';

const MAX_OUTAGE_MS = 30_000;

export const disconnectNetwork: Action = ({random}, device) => {
  device.faults.record('disconnect');
  device.setOnline(false);
  setTimeout(
    () => {
      device.faults.record('reconnect');
      device.setOnline(true);
    },
    random.getInteger(1, MAX_OUTAGE_MS),
  );
};

export const restartApp: Action = (_simulation, device) => {
  device.faults.record('kill');
  device.launchApp();
};

export const killAfterWrite: Action = ({random}, device) => {
  let remainingWriteCount = random.getInteger(1, 6);
  const unsubscribe = device.disk.writes.subscribe(keys => {
    remainingWriteCount -= 1;
    if (remainingWriteCount === 0) {
      device.faults.record('killBetweenWrites', `after ${keys[0]}`);
      device.launchApp();
    }
  });
  setTimeout(unsubscribe, MAX_OUTAGE_MS);
};

export const fillDisk: Action = ({random}, {disk}) => {
  disk.remainingWriteCount = random.getInteger(0, 3);
  setTimeout(
    () => {
      disk.remainingWriteCount = Infinity;
    },
    random.getInteger(1, MAX_OUTAGE_MS),
  );
};

export const expireSession: Action = ({random}, {auth}) => {
  auth.isTokenExpired = true;
  setTimeout(
    () => {
      auth.isTokenExpired = false;
    },
    random.getInteger(1, MAX_OUTAGE_MS),
  );
};

/** Deletes, truncates or alters one cached value, then restarts so that it is read. */
export const damageCache: Action = (simulation, device) => {
  const {random} = simulation;
  const {items} = device.disk;
  const keys = device.disk.listKeys('/cache/');
  if (keys.length === 0) {
    return;
  }
  const key = random.pickItem(keys);
  const value = items.get(key) ?? '';
  const alteredValue = value.replace(/"(amountMinor|headSeq)":/, '$&9');
  if (alteredValue !== value && random.getBoolean(0.5)) {
    items.set(key, alteredValue);
    simulation.devicesWithAlteredCache.add(device);
  } else if (random.getBoolean(0.5)) {
    items.set(key, value.slice(0, value.length / 2));
  } else {
    items.delete(key);
  }
  device.faults.record('damagedCache', key);
  device.launchApp();
};

/** The devices share one clock. Timers and the server's time are not affected. */
export const jumpClock: Action = simulation => {
  const {random, clock} = simulation;
  const offsetMs =
    random.pickItem([-1000, 1000]) * random.getLogUniform(secondsInYear);
  simulation.record('devices', 'clockJump', `${offsetMs} ms`);
  clock.setSystemTime(clock.now + offsetMs);
};
