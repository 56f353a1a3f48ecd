import type { Visit } from '../../api/schema';
import { getAgeInYears } from '../dates';
import { isActiveOn } from '../scheduling/carePeriod';
import type { ScoredVisit } from '../scoring/scoreDay';
import { findTariffAct, isDailyFee } from '../scoring/tariffTables';
import type { VisitFacts } from '../scoring/VisitFacts';
import { sumBy } from '../sumBy';
import {
  createFinding,
  linkToPatient,
  linkToPrescription,
  linkToVisit,
} from './Finding';
import type { Finding } from './Finding';

function listActCodes(visits: Visit[]): string[] {
  return visits.flatMap(visit => visit.performedActs.map(act => act.actCode));
}

export function countActs(visits: Visit[], actCode: string): number {
  return listActCodes(visits).filter(code => code === actCode).length;
}

function listValidatedVisits({ dayVisits }: VisitFacts): Visit[] {
  return dayVisits.filter(visit => visit.status === 'validated');
}

function sumPrescribedPerDay(
  { prescriptions, date }: VisitFacts,
  actCode: string,
): number {
  const prescribedActs = prescriptions
    .filter(prescription => isActiveOn(prescription, date))
    .flatMap(prescription => prescription.acts)
    .filter(act => act.actCode === actCode);
  return sumBy(prescribedActs, act => act.perDay);
}

/** Only the visits in excess are blocked. A repeated daily fee is not an excess: it is billed once. */
export function checkPerDayCount(scored: ScoredVisit): Finding[] {
  const { acts, visit, precedingVisits } = scored;
  return acts.flatMap(({ act, prescription }) => {
    const limit = sumPrescribedPerDay(scored, act.code);
    const isExceeded =
      limit > 0 && countActs([...precedingVisits, visit], act.code) > limit;
    if (!isExceeded || prescription === null || isDailyFee(act)) {
      return [];
    }
    return createFinding(
      'per_day_exceeded',
      { actCode: act.code, limit },
      linkToVisit(visit, 'performedActs'),
      linkToPrescription(prescription, 'acts'),
    );
  });
}

/** The daily fee that this visit pays is no duplicate: the other visit holds it unpaid. */
export function checkDuplicateActs(scored: ScoredVisit): Finding[] {
  const { visit, performedAt, lines } = scored;
  const paidFeeCode = lines.find(line => line.reason === 'daily_fee')?.actCode;
  const simultaneousCodes = listActCodes(
    listValidatedVisits(scored).filter(
      other => other.id !== visit.id && other.performedAt === performedAt,
    ),
  );
  return listActCodes([visit])
    .filter(
      actCode => actCode !== paidFeeCode && simultaneousCodes.includes(actCode),
    )
    .map(actCode =>
      createFinding(
        'duplicate_act',
        { actCode },
        linkToVisit(visit, 'performedAt'),
      ),
    );
}

export function checkVisitExclusions({ acts, visit }: VisitFacts): Finding[] {
  const fix = linkToVisit(visit, 'performedActs');
  return acts.flatMap(({ act }, index) =>
    acts
      .slice(index + 1)
      .filter(
        ({ act: other }) =>
          act.limits.notInVisitWith?.includes(other.code) ||
          other.limits.notInVisitWith?.includes(act.code),
      )
      .map(({ act: other }) =>
        createFinding(
          'acts_exclusive_in_visit',
          { actCode: act.code, otherActCode: other.code },
          fix,
        ),
      ),
  );
}

export function checkDayExclusions(facts: VisitFacts): Finding[] {
  const fix = linkToVisit(facts.visit, 'performedActs');
  const visitCodes = listActCodes([facts.visit]);
  const dayCodes = listActCodes(listValidatedVisits(facts));
  return dayCodes.flatMap(actCode =>
    (findTariffAct(facts.table, actCode)?.limits.notOnDayWith ?? [])
      .filter(otherActCode => dayCodes.includes(otherActCode))
      .filter(
        otherActCode =>
          visitCodes.includes(actCode) || visitCodes.includes(otherActCode),
      )
      .map(otherActCode =>
        createFinding('acts_exclusive_on_day', { actCode, otherActCode }, fix),
      ),
  );
}

export function checkLoneActs({ acts, visit }: VisitFacts): Finding[] {
  const fix = linkToVisit(visit, 'performedActs');
  return acts
    .filter(({ act }) => act.limits.isLoneAct && acts.length > 1)
    .map(({ act }) =>
      createFinding('act_not_alone', { actCode: act.code }, fix),
    );
}

export function checkAgeRange({
  acts,
  patient,
  date,
  visit,
}: VisitFacts): Finding[] {
  const age = getAgeInYears(patient.birthDate, date);
  const fixes = [
    linkToVisit(visit, 'performedActs'),
    linkToPatient('birthDate'),
  ];
  return acts.flatMap(({ act: { code: actCode, limits } }) => {
    if (limits.minAgeYears !== undefined && age < limits.minAgeYears) {
      return createFinding(
        'patient_too_young',
        { actCode, limit: limits.minAgeYears },
        ...fixes,
      );
    }
    if (limits.underAgeYears !== undefined && age >= limits.underAgeYears) {
      return createFinding(
        'patient_too_old',
        { actCode, limit: limits.underAgeYears },
        ...fixes,
      );
    }
    return [];
  });
}

export function checkActsAreInTariff({
  visit,
  table,
  date,
}: VisitFacts): Finding[] {
  const fix = linkToVisit(visit, 'performedActs');
  return listActCodes([visit])
    .filter(actCode => findTariffAct(table, actCode) === undefined)
    .map(actCode => createFinding('act_not_in_tariff', { actCode, date }, fix));
}
