import { z } from 'zod';
import type { FundScheme, TravelZone } from '../../api/schema';
import { UserFacingError } from '../../localization/Message';
import type { MessageKey } from '../../localization/Message';
import { normalizeIdentifier } from '../identifiers/normalizeIdentifier';
import { normalizeSearchText } from '../searchText';

// Each parser takes a cell that is not empty, and throws a UserFacingError if it cannot be recovered.

const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+E\+?|E\+)\d+$/i;
const householdIdSchema = z.uuid();

/** Undoes the number format that a spreadsheet gives to digits: "16910000.0" and "16,910,000". */
export function parseIdentifierCell(text: string): string {
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) {
    throw new UserFacingError('dataTransfer:cellErrors.scientificNotation');
  }
  return /^\d{1,3}(,\d{3})+$/.test(text)
    ? text.replaceAll(',', '')
    : text.replace(/^(\d+)[.,]00?$/, '$1');
}

/** Restores the leading zero of a code of digitCount digits. */
export function parseCodeCell(text: string, digitCount: number): string {
  const code = parseIdentifierCell(text);
  const digits = normalizeIdentifier(code);
  return /^[1-9]\d*$/.test(digits) && digits.length === digitCount - 1
    ? `0${code}`
    : code;
}

export function parseDegreesCell(text: string, maximum: number): number {
  const degrees = Number(text.replace(',', '.').replace('−', '-'));
  if (Number.isNaN(degrees) || Math.abs(degrees) > maximum) {
    throw new UserFacingError('dataTransfer:cellErrors.coordinates');
  }
  return degrees;
}

export function parseHouseholdCell(text: string): string {
  if (!householdIdSchema.safeParse(text).success) {
    throw new UserFacingError('dataTransfer:cellErrors.householdId');
  }
  return text.toLowerCase();
}

function createChoiceParser<Value>(
  choices: [RegExp, Value][],
  errorKey: MessageKey,
): (text: string) => Value {
  return text => {
    const words = normalizeSearchText(text);
    const choice = choices.find(([pattern]) => pattern.test(words));
    if (choice === undefined) {
      throw new UserFacingError(errorKey);
    }
    return choice[1];
  };
}

export const parseBooleanCell = createChoiceParser(
  [
    [/^(oui|o|vrai|yes|y|true|1|x|100)$/, true],
    [/^(non|n|faux|no|false|0)$/, false],
  ],
  'dataTransfer:cellErrors.boolean',
);

export const parseSchemeCell = createChoiceParser<FundScheme>(
  [
    [/^(regime )?general$/, 'general'],
    [/^(regime )?(local|(local )?alsace moselle)$/, 'alsace_moselle'],
  ],
  'dataTransfer:cellErrors.fundScheme',
);

export const parseZoneCell = createChoiceParser<TravelZone>(
  [
    [/^(plaine|plain)$/, 'plain'],
    [/^(montagne|mountain)$/, 'mountain'],
    [/^(ville|town|urban)$/, 'urban'],
  ],
  'dataTransfer:cellErrors.zone',
);
