import 'dayjs/locale/en-gb';
import 'dayjs/locale/fr';

import dayjs, { type ConfigType } from 'dayjs';
import advancedFormat from 'dayjs/plugin/advancedFormat';
import { useTranslation } from 'react-i18next';

dayjs.extend(advancedFormat);

const createFormatters = (locale: 'fr-FR' | 'en-GB', dayjsLocale: 'fr' | 'en-gb') => {
  const priceFormat = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' });
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });
  // French writes the first day of a month as "1er".
  const dateTemplate = `${dayjsLocale === 'fr' ? 'Do' : 'D'}\u00a0MMM\u00a0YYYY`;
  const formatDateAs = (date: ConfigType, template: string) =>
    dayjs(date).locale(dayjsLocale).format(template);
  return {
    /** Formats `date` with a Day.js `template`. */
    formatDateAs,
    formatDate: (date: ConfigType) => formatDateAs(date, dateTemplate),
    formatTime: (date: ConfigType) => formatDateAs(date, 'HH:mm'),
    formatPrice: (cents: number) => priceFormat.format(cents / 100),
    formatPercent: (percentage: number) => percentFormat.format(percentage / 100),
  };
};

const frenchFormatters = createFormatters('fr-FR', 'fr');
const englishFormatters = createFormatters('en-GB', 'en-gb');

export const useFormatters = () =>
  useTranslation().i18n.language === 'fr' ? frenchFormatters : englishFormatters;
