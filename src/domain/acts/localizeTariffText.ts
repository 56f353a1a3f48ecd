import type { TariffText } from '../../api/schema';

export function localizeTariffText(
  text: TariffText,
  languageCode: string,
): string {
  return languageCode === 'en' ? text.en : text.fr;
}
