import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getToday } from '../utils/dates';

const POLLING_INTERVAL_MS = 60_000;

/** Today's date in Vietnam. Timers stop in the background, so a resume also updates it. */
const useToday = () => {
  const [today, setToday] = useState(getToday);

  useEffect(() => {
    const updateToday = () => setToday(getToday());
    const timer = setInterval(updateToday, POLLING_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  return today;
};

export default useToday;
