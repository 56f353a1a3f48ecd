import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';
import type { Locale } from 'date-fns';
import type { Language } from '../localization/language';

/** Date parameters are ISO 8601: a local date, a local date and time, or a UTC timestamp. */
export interface Formatters {
  /** 11,03 € */
  formatMoney(cents: number): string;
  /** 2,02 */
  formatNumber(value: number): string;
  /** 08/01/2027 */
  formatDate(isoText: string): string;
  /** vendredi 8 janvier */
  formatLongDate(isoText: string): string;
  /** 07:30 */
  formatTime(isoText: string): string;
  /** 08/01/2027 07:30 */
  formatDateTime(isoText: string): string;
  /** Formats with a date-fns pattern. */
  formatDateAs(isoText: string, pattern: string): string;
}

function createFormatters(languageTag: string, locale: Locale): Formatters {
  const moneyFormat = new Intl.NumberFormat(languageTag, {
    style: 'currency',
    currency: 'EUR',
  });
  const numberFormat = new Intl.NumberFormat(languageTag, {
    maximumFractionDigits: 2,
  });

  function formatDateAs(isoText: string, pattern: string): string {
    // Before a month name, French writes "1er" and then plain numbers, which is date-fns's `do`.
    const localPattern =
      locale === fr ? pattern.replace(/\bd MMM/, 'do MMM') : pattern;
    return format(parseISO(isoText), localPattern, { locale });
  }

  return {
    formatMoney: cents => moneyFormat.format(cents / 100),
    formatNumber: value => numberFormat.format(value),
    formatDate: isoText => formatDateAs(isoText, 'dd/MM/yyyy'),
    formatLongDate: isoText => formatDateAs(isoText, 'EEEE d MMMM'),
    formatTime: isoText => formatDateAs(isoText, 'HH:mm'),
    formatDateTime: isoText => formatDateAs(isoText, 'dd/MM/yyyy HH:mm'),
    formatDateAs,
  };
}

const formattersByLanguage: Record<Language, Formatters> = {
  fr: createFormatters('fr-FR', fr),
  en: createFormatters('en-GB', enGB),
};

export function getFormatters(languageCode: string): Formatters {
  return formattersByLanguage[languageCode === 'en' ? 'en' : 'fr'];
}
