import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const getToday = () => dayjs().format('YYYY-MM-DD');

/** Returns the local date as YYYY-MM-DD, and re-renders when it changes. */
export const useToday = (): string => {
  const [today, setToday] = useState(getToday);

  useEffect(() => {
    const refreshToday = () => setToday(getToday());
    const timeoutId = setTimeout(refreshToday, dayjs().endOf('day').add(1, 'second').diff());
    // Timers do not run in the background.
    const subscription = AppState.addEventListener('change', refreshToday);
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [today]);

  return today;
};
