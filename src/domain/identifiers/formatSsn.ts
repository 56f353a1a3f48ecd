/** Groups a stored SSN as it is printed on the Carte Vitale: 2 48 03 69 123 045 49. */
export function formatSsn(ssn: string): string {
  return ssn.replace(/^(.)(..)(..)(..)(...)(...)(..)$/, '$1 $2 $3 $4 $5 $6 $7');
}
