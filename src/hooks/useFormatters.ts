import { useTranslation } from 'react-i18next';
import { getFormatters } from '../utils/formatters';
import type { Formatters } from '../utils/formatters';

export function useFormatters(): Formatters {
  return getFormatters(useTranslation().i18n.language);
}
