import type { Visit } from '../../api/schema';
import { addLocalDays } from '../../domain/dates';
import type { LocalDate, LocalDateTime } from '../../domain/dates';
import { DEFAULT_CARE_TIMINGS } from '../../domain/tour/careTimings';
import { createTourDay } from '../../domain/tour/createTourDay';
import type { TourDay } from '../../domain/tour/createTourDay';
import type {
  TourSettings,
  TourVisitFacts,
} from '../../domain/tour/createTourVisit';
import { getUsualTime } from '../../domain/tour/getUsualTime';
import type { Tour } from '../../domain/tour/Tour';
import { findRecord, listRecordsByIds } from '../readRecords';
import { decodeRows } from '../rowCodec';
import type { Reader } from '../schema';
import { findProfile } from './profiles';
import { listRound } from './round';
import { deriveActivationId } from './serviceActivations';
import { findCatalogueTable } from './tariffs';

export const FOLLOWING_DAY_COUNT = 6;

export async function getTourSettings(reader: Reader): Promise<TourSettings> {
  const activation = await findRecord(
    reader,
    'serviceActivation',
    deriveActivationId('tour_optimizer'),
  );
  return {
    careTimings: DEFAULT_CARE_TIMINGS.map(
      timing =>
        activation?.careTimings.find(({ kind }) => kind === timing.kind) ??
        timing,
    ),
    homeBase: (await findProfile(reader))?.coordinates ?? null,
  };
}

async function listTourVisitFacts(
  reader: Reader,
  date: LocalDate,
): Promise<TourVisitFacts[]> {
  const entries = await listRound(reader, date);
  const getPrescriptionIds = (visit: Visit): string[] =>
    visit.plannedActs.flatMap(({ prescriptionId }) => prescriptionId ?? []);
  const prescriptions = await listRecordsByIds(
    reader,
    'prescription',
    entries.flatMap(({ visit }) => getPrescriptionIds(visit)),
  );
  // A prescription that has not been pulled yet may ask for night care.
  const dayCareIds = new Set(
    prescriptions
      .filter(({ requiresNightCare }) => !requiresNightCare)
      .map(({ id }) => id),
  );
  return entries.map(({ visit, patient, dueTreatments }) => ({
    visit,
    patient,
    hasTreatment: dueTreatments.length > 0,
    canEarnNightSurcharge:
      visit.isUrgent ||
      getPrescriptionIds(visit).some(id => !dayCareIds.has(id)),
  }));
}

/** Returns null until the tariffs, which give the kinds of care and the night hours, are downloaded. */
export async function findTourDay(
  reader: Reader,
  date: LocalDate,
  now: LocalDateTime,
): Promise<TourDay | null> {
  const table = await findCatalogueTable(reader, date);
  return (
    table &&
    createTourDay({
      date,
      now,
      table,
      entries: await listTourVisitFacts(reader, date),
      settings: await getTourSettings(reader),
    })
  );
}

/** Returns the tours of the dayCount days after date. */
export async function listFollowingTours(
  reader: Reader,
  date: LocalDate,
  dayCount: number,
  now: LocalDateTime,
): Promise<Tour[]> {
  const tours: Tour[] = [];
  for (let offset = 1; offset <= dayCount; offset++) {
    const day = await findTourDay(reader, addLocalDays(date, offset), now);
    tours.push(...(day?.tours ?? []));
  }
  return tours;
}

/** Returns the visits from date on that are still planned at the time that the optimizer gave them. */
export async function listOptimizedVisits(
  reader: Reader,
  date: LocalDate,
): Promise<Visit[]> {
  const rows = await reader
    .selectFrom('visit')
    .selectAll()
    .where('status', '=', 'planned')
    .where('plannedAt', '>=', date)
    .where('tourMove', 'is not', null)
    .execute();
  return decodeRows('visit', rows).filter(
    visit => getUsualTime(visit) !== visit.plannedAt,
  );
}
