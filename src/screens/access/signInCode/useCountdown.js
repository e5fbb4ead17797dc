import { useEffect, useState } from 'react';

/** Counts down by the clock, because timers stop while the user is in their mail app. */
const useCountdown = (durationSeconds) => {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const interval = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - startedAt) / 1000);
      setRemainingSeconds(Math.max(0, durationSeconds - elapsedSeconds));
    }, 1000);
    return () => clearInterval(interval);
  }, [durationSeconds, isRunning, startedAt]);

  const restartCountdown = () => {
    setStartedAt(Date.now());
    setRemainingSeconds(durationSeconds);
  };

  return { remainingSeconds, restartCountdown };
};

export default useCountdown;
