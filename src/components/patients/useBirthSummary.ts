import { useTranslation } from 'react-i18next';
import { getAgeInYears } from '../../domain/dates';
import type { LocalDate } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';

/** Returns "78 ans · 14/03/1948". */
export function useBirthSummary(
  birthDate: LocalDate,
  today: LocalDate,
): string {
  const { t } = useTranslation('patients');
  const { formatDate } = useFormatters();
  const count = getAgeInYears(birthDate, today);
  return `${count < 1 ? t('ageUnderOne') : t('age', { count })} · ${formatDate(birthDate)}`;
}
