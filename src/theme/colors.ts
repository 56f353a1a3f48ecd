export const lightColors = {
  primary: '#526674',
  primaryTint: '#E8EDF1',
  onPrimary: '#FFFFFF',
  screen: '#F8F9FA',
  card: '#FFFFFF',
  border: '#EFEFEF',
  fieldBorder: '#E5E7EB',
  searchField: '#F0F2F4',
  text: '#1A1D1F',
  secondaryText: '#666D75',
  success: '#13784A',
  successTint: '#E5F7ED',
  advisory: '#8F5B00',
  advisoryTint: '#FFF4E5',
  blocking: '#C62828',
  blockingTint: '#FFF1F0',
  info: '#1D5BBF',
  infoTint: '#E0ECFF',
  shortcutBlue: '#E8F2FE',
  shortcutViolet: '#F2F0FF',
  shortcutMint: '#E8F8EF',
  successDot: '#2ECA7F',
  advisoryDot: '#FFB800',
  blockingDot: '#FF4D4F',
  /** Behind sheets, photos and videos. */
  backdrop: '#0B0E10',
  onBackdrop: '#FFFFFF',
};

export type Palette = typeof lightColors;
export type ColorRole = keyof Palette;

export const darkColors: Palette = {
  primary: '#A9BECD',
  primaryTint: '#2A353D',
  onPrimary: '#14202A',
  screen: '#111416',
  card: '#1B2024',
  border: '#282E33',
  fieldBorder: '#3A4249',
  searchField: '#262C31',
  text: '#F1F3F5',
  secondaryText: '#A3ABB3',
  success: '#6FD6A0',
  successTint: '#153225',
  advisory: '#F2C063',
  advisoryTint: '#372B13',
  blocking: '#FF9A94',
  blockingTint: '#3D1D1C',
  info: '#93BBFF',
  infoTint: '#182B49',
  shortcutBlue: '#1A2939',
  shortcutViolet: '#26233C',
  shortcutMint: '#182F25',
  successDot: '#2ECA7F',
  advisoryDot: '#FFB800',
  blockingDot: '#FF4D4F',
  backdrop: '#000000',
  onBackdrop: '#FFFFFF',
};

/** A meaning that has a text colour and a matching background tint. */
export type Tone = 'primary' | 'success' | 'advisory' | 'blocking' | 'info';

export function getTintRole(tone: Tone): ColorRole {
  return `${tone}Tint`;
}
