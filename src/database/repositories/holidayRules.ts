import type { HolidayRules } from '../../api/schema';
import type { LocalDate } from '../../domain/dates';
import type { Reader } from '../schema';
import { findCatalogueTable } from './tariffs';

export async function findHolidayRules(
  reader: Reader,
  date: LocalDate,
): Promise<HolidayRules | null> {
  return (await findCatalogueTable(reader, date))?.holidays ?? null;
}
