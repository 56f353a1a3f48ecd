import type { Patient, Prescription } from '../../api/schema';
import { createFinding } from '../../domain/checks/Finding';
import {
  forecastPrescription,
  simulateCare,
} from '../../domain/checks/forecastPrescription';
import type { Forecast } from '../../domain/checks/forecastPrescription';
import { getDatePart } from '../../domain/dates';
import { listOccurrences } from '../../domain/scheduling/occurrences';
import type { Reader } from '../schema';
import { listActHistory } from './actHistory';
import { isTerritoryUncovered, mapTariffTables } from './tariffs';

/** Neither patient nor prescription needs to be stored. */
export async function loadPrescriptionForecast(
  reader: Reader,
  patient: Patient,
  prescription: Prescription,
): Promise<Forecast> {
  const occurrences = listOccurrences(prescription, prescription.startOn);
  const dates = [
    ...new Set(occurrences.map(({ slotAt }) => getDatePart(slotAt))),
  ];
  const tablesByDate = await mapTariffTables(reader, dates);
  const care = simulateCare(tablesByDate, patient, prescription, occurrences);
  // Care already given under this prescription is in the simulation, and must not count twice.
  const otherActs = (
    await listActHistory(reader, patient.id, care.visits)
  ).filter(
    ({ actCode, date }) =>
      date < prescription.startOn ||
      !prescription.acts.some(act => act.actCode === actCode),
  );
  const forecast = forecastPrescription(patient, care, otherActs);

  const date = dates.find(careDate => !tablesByDate.has(careDate));
  if (date === undefined) {
    return forecast;
  }
  const code = (await isTerritoryUncovered(reader))
    ? 'no_tariff_for_territory'
    : 'no_tariff_for_date';
  return {
    ...forecast,
    findings: [createFinding(code, { date }), ...forecast.findings],
  };
}
