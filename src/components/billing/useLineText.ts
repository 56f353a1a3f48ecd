import { useTranslation } from 'react-i18next';
import type { InvoiceLine } from '../../api/schema';
import type { LocalDate } from '../../domain/dates';
import { FULL_PERCENT } from '../../domain/scoring/scoredLines';
import { useActCatalogue } from '../../hooks/useActCatalogue';
import { useFormatters } from '../../hooks/useFormatters';
import { getLetterKeyName, isOfficialLetterKey } from './letterKeys';

export interface LineText {
  /** The act's or the surcharge's name. */
  label: string;
  /** AMI 1 × 3,15 € × 50 % */
  formula: string;
  /** 2e acte : 50 % (article 11B) */
  explanation: string;
}

/** Returns a function that words an invoice line, with the act labels of the tariff of careDate. */
export function useLineText(
  careDate?: LocalDate,
): (line: InvoiceLine) => LineText {
  const { t } = useTranslation('billing');
  const { formatMoney, formatNumber } = useFormatters();
  const { getActLabel } = useActCatalogue(careDate);

  return ({
    actCode,
    letterKey,
    coefficient,
    unitRateCents,
    percent,
    reason,
  }) => {
    const quantity = formatNumber(coefficient);
    return {
      label:
        actCode === null
          ? getLetterKeyName(t, letterKey)
          : getActLabel(actCode),
      formula: t(
        percent === FULL_PERCENT ? 'lines.formula' : 'lines.reducedFormula',
        {
          scoring: isOfficialLetterKey(letterKey)
            ? `${letterKey} ${quantity}`
            : quantity,
          rate: formatMoney(unitRateCents),
          percent,
        },
      ),
      explanation: t(`reasons.${reason}`, { percent }),
    };
  };
}
