import type { TariffTable } from '../../api/schema';
import type { LocalDate } from '../../domain/dates';
import type { Reader } from '../schema';
import {
  findTariffTable,
  isTerritoryUncovered,
  listTariffVersions,
} from './tariffs';

export interface TariffOverview {
  table: TariffTable | null;
  /** The date of effect of the next version, once it is published. */
  nextValidFrom: LocalDate | null;
  isTerritoryUncovered: boolean;
}

export async function loadTariffOverview(
  reader: Reader,
  today: LocalDate,
): Promise<TariffOverview> {
  const versions = await listTariffVersions(reader);
  const upcomingDates = versions
    .map(({ validFrom }) => validFrom)
    .filter(validFrom => validFrom > today);
  return {
    table: await findTariffTable(reader, today),
    nextValidFrom: upcomingDates.sort()[0] ?? null,
    isTerritoryUncovered: await isTerritoryUncovered(reader),
  };
}
