import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ActFamily, TariffAct, TariffText } from '../api/schema';
import { findCatalogueTable } from '../database/repositories/tariffs';
import { localizeTariffText } from '../domain/acts/localizeTariffText';
import type { LocalDate } from '../domain/dates';
import { useToday } from './useNow';
import { useQuery } from './useQuery';

export interface ActCatalogue {
  isLoading: boolean;
  /** Empty while loading, and until the tariffs are downloaded. */
  acts: TariffAct[];
  families: ActFamily[];
  findAct: (actCode: string) => TariffAct | undefined;
  /** Returns an empty string while loading. */
  getActLabel: (actCode: string) => string;
  localizeText: (text: TariffText) => string;
}

/** The acts of the tariff in force on date, today by default. Call it once per screen, not once per row. */
export function useActCatalogue(date?: LocalDate): ActCatalogue {
  const { t, i18n } = useTranslation('billing');
  const today = useToday();
  const { data: table } = useQuery(findCatalogueTable, date ?? today);
  const { language } = i18n;

  return useMemo(() => {
    const isLoading = table === undefined;
    const acts = table?.acts ?? [];
    const actsByCode = new Map(acts.map(act => [act.code, act]));
    const localizeText = (text: TariffText): string =>
      localizeTariffText(text, language);
    return {
      isLoading,
      acts,
      families: table?.families ?? [],
      findAct: actCode => actsByCode.get(actCode),
      getActLabel(actCode) {
        const act = actsByCode.get(actCode);
        if (act) {
          return localizeText(act.label);
        }
        return isLoading ? '' : t('acts.unknown');
      },
      localizeText,
    };
  }, [table, language, t]);
}
