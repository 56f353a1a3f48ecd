const SSN_LENGTH_WITHOUT_KEY = 13;

/** patientSsn is the number that the patient is billed under, so a child matches the insured parent's card. */
export function isPatientOnCard(
  patientSsn: string,
  holders: { ssn: string }[],
): boolean {
  const expectedNumber = patientSsn.slice(0, SSN_LENGTH_WITHOUT_KEY);
  return holders.some(
    ({ ssn }) => ssn.slice(0, SSN_LENGTH_WITHOUT_KEY) === expectedNumber,
  );
}
