import type { DeviceInfo } from '../services/DeviceInfo';
import type { Services } from '../services/Services';

export type Language = 'fr' | 'en';
/** `system` follows the phone's language. */
export type LanguagePreference = Language | 'system';

const STORAGE_KEY = 'languagePreference';

function isLanguage(code: string | null): code is Language {
  return code === 'fr' || code === 'en';
}

export function getDeviceLanguage(deviceInfo: DeviceInfo): Language {
  return deviceInfo.getLanguageCodes().find(isLanguage) ?? 'fr';
}

export async function loadLanguagePreference(
  services: Services,
): Promise<LanguagePreference> {
  const stored = await services.keyValueStorage.getItem(STORAGE_KEY);
  return isLanguage(stored) ? stored : 'system';
}

export function saveLanguagePreference(
  services: Services,
  preference: LanguagePreference,
): Promise<void> {
  return services.keyValueStorage.setItem(STORAGE_KEY, preference);
}

export async function loadLanguage(services: Services): Promise<Language> {
  const preference = await loadLanguagePreference(services);
  return preference === 'system'
    ? getDeviceLanguage(services.deviceInfo)
    : preference;
}
