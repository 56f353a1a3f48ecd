import type { Prescription } from '../../api/schema';
import { normalizeIdentifier } from '../identifiers/normalizeIdentifier';
import { normalizeSearchText, splitSearchWords } from '../searchText';

export type Prescriber = Pick<Prescription, 'prescriberId' | 'prescriberName'>;

const MAX_SUGGESTION_COUNT = 4;

/** Returns the first prescribers that match what is typed. Once one is chosen, the others are offered again. */
export function suggestPrescribers(
  prescribers: Prescriber[],
  typed: Prescriber,
): Prescriber[] {
  const typedId = normalizeIdentifier(typed.prescriberId);
  const typedWords = splitSearchWords(typed.prescriberName ?? '');
  const isChosen = prescribers.some(
    ({ prescriberId }) => prescriberId === typedId,
  );

  function isMatch({ prescriberId, prescriberName }: Prescriber): boolean {
    const name = normalizeSearchText(prescriberName ?? '');
    return (
      prescriberId.startsWith(typedId) &&
      typedWords.every(word => name.includes(word))
    );
  }

  return (isChosen ? prescribers : prescribers.filter(isMatch)).slice(
    0,
    MAX_SUGGESTION_COUNT,
  );
}
