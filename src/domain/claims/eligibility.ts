import type {
  ComplementaryRights,
  Eligibility,
  FundRights,
  InvoicePatient,
} from '../../api/schema';

export type Rights = FundRights & ComplementaryRights;

const RIGHTS_FIELDS: (keyof Rights)[] = [
  'fundCode',
  'fundScheme',
  'fullExemption',
  'complementaryId',
  'memberNo',
];

/** Returns the payers' values for the fields where they differ from the patient's record. */
export function findRightsDifferences(
  patient: InvoicePatient,
  eligibility: Eligibility,
): Partial<Rights> {
  const rights: Partial<Rights> = {
    ...eligibility.fund,
    ...eligibility.complementary,
  };
  return Object.fromEntries(
    RIGHTS_FIELDS.filter(
      field => rights[field] !== undefined && rights[field] !== patient[field],
    ).map(field => [field, rights[field]]),
  );
}
