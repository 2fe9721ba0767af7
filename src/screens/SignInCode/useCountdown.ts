import {useEffect, useState} from 'react';
import {differenceInSeconds} from 'date-fns/differenceInSeconds';

const TICK_INTERVAL_MS = 250;

interface Countdown {
  remainingSeconds: number;
  restartCountdown(): void;
}

/** Reads the clock on each tick, because timers pause while the app is in the background. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startTime, setStartTime] = useState(Date.now);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  // A negative value means that the clock was set back.
  const isRunning = elapsedSeconds >= 0 && elapsedSeconds < durationSeconds;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(
      () => setElapsedSeconds(differenceInSeconds(Date.now(), startTime)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isRunning, startTime]);

  return {
    remainingSeconds: isRunning ? durationSeconds - elapsedSeconds : 0,
    restartCountdown() {
      setStartTime(Date.now());
      setElapsedSeconds(0);
    },
  };
}
