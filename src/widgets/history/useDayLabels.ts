import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../features/history/useToday';
import { useFormatters } from '../../features/localisation/formatters';

/** Returns the two ways in which the history names a date relative to today. */
export const useDayLabels = () => {
  const { t } = useTranslation('history');
  const { formatDate, formatDateAs, formatTime } = useFormatters();
  const today = dayjs(useToday());
  const yesterday = today.subtract(1, 'day');

  const formatDayHeading = (date: string): string => {
    if (today.isSame(date, 'day')) {
      return t('today');
    }
    if (yesterday.isSame(date, 'day')) {
      return t('yesterday');
    }
    const text = formatDateAs(date, today.isSame(date, 'year') ? 'dddd D MMMM' : 'D MMMM YYYY');
    return text.charAt(0).toUpperCase() + text.slice(1);
  };

  const formatRecentVisit = (at: string): string => {
    if (today.isSame(at, 'day')) {
      return t('recent.atTime', { time: formatTime(at) });
    }
    if (yesterday.isSame(at, 'day')) {
      return t('recent.yesterday');
    }
    return today.isSame(at, 'year') ? formatDateAs(at, 'D\u00a0MMM') : formatDate(at);
  };

  return { formatDayHeading, formatRecentVisit };
};
