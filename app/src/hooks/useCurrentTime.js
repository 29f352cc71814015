import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 60_000;

/** Returns the current Date, updated each minute and on return to the foreground. */
export function useCurrentTime() {
  const [currentTime, setCurrentTime] = useState(() => new Date());

  useEffect(() => {
    const updateTime = () => setCurrentTime(new Date());
    const intervalId = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const unsubscribe = focusManager.subscribe(updateTime);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, []);

  return currentTime;
}
