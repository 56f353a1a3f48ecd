import type { TariffAct, TariffTable } from '../../api/schema';
import type { LocalDate } from '../dates';

const OVERSEAS_POSTCODE_PATTERN = /^9[78]/;

export const METROPOLITAN_TERRITORY = 'metropolitan';

export function getTerritory(postcode: string): string {
  return OVERSEAS_POSTCODE_PATTERN.test(postcode)
    ? postcode.slice(0, 3)
    : METROPOLITAN_TERRITORY;
}

/** versions is in order of publication: a later one corrects an earlier one with the same validFrom. */
export function findVersionInForce<
  Version extends Pick<TariffTable, 'validFrom'>,
>(versions: Version[], date: LocalDate): Version | null {
  let inForce: Version | null = null;
  for (const version of versions) {
    if (
      version.validFrom <= date &&
      (inForce === null || version.validFrom >= inForce.validFrom)
    ) {
      inForce = version;
    }
  }
  return inForce;
}

export function findTariffAct(
  table: TariffTable,
  actCode: string,
): TariffAct | undefined {
  return table.acts.find(act => act.code === actCode);
}

export function getTariffAct(table: TariffTable, actCode: string): TariffAct {
  const act = findTariffAct(table, actCode);
  if (act === undefined) {
    throw new Error(
      `actCode ${actCode} is not in tariff version ${table.version}`,
    );
  }
  return act;
}

export function getRateCents(table: TariffTable, letterKey: string): number {
  const rateCents = table.ratesCents[letterKey];
  if (rateCents === undefined) {
    throw new Error(
      `letterKey ${letterKey} has no rate in tariff version ${table.version}`,
    );
  }
  return rateCents;
}

export function isDailyFee(act: TariffAct | undefined): boolean {
  return act?.category === 'daily_fee';
}
