import { formatSsn } from '../../domain/identifiers/formatSsn';
import { formatBirthDate } from '../../domain/patients/birthDateText';
import type { CardHolder } from '../../services/CardReader';
import type { PatientFormProps } from './PatientFormProps';

/** Copies what the card holds into form, and keeps the other fields. */
export function fillFromCard(
  { setValue }: PatientFormProps['form'],
  holder: CardHolder,
): void {
  const options = { shouldDirty: true, shouldValidate: true };
  setValue('lastName', holder.lastName, options);
  setValue('firstName', holder.firstName, options);
  setValue('ssn', formatSsn(holder.ssn), options);
  if (holder.birthDate !== null) {
    setValue('birthDate', formatBirthDate(holder.birthDate), options);
  }
  if (holder.fundCode !== undefined) {
    setValue('fundCode', holder.fundCode, options);
  }
}
