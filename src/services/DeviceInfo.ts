export interface DeviceInfo {
  /** Shown in the list of signed-in phones. */
  getDeviceName(): string;
  /** ISO 639-1 codes, most preferred first. */
  getLanguageCodes(): string[];
}
