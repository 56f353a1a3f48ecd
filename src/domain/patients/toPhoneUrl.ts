/** Returns the tel: link of a number as typed. The zero of "+33 (0)6" is not dialled. */
export function toPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/(\d)\s*\(0\)/, '$1').replace(/[^+\d]/g, '')}`;
}
