/** Starts a new line at the postcode, as on an envelope. */
export function formatAddress(address: string): string {
  return address.replace(/,? (\d{5} \D+)$/, '\n$1');
}
