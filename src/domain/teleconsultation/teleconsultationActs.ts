import type { Visit, VisitAct } from '../../api/schema';

/** NGAP article 14.9.5: TLD, TLS and TLL. None needs a prescription. */
export const TELECONSULTATION_ACT_CODES = [
  'teleconsultation_at_home',
  'teleconsultation_with_care',
  'teleconsultation_at_site',
] as const;

export function isTeleconsultationAct({ actCode }: VisitAct): boolean {
  return TELECONSULTATION_ACT_CODES.some(code => code === actCode);
}

export function isLoneTeleconsultation({
  plannedActs,
}: Pick<Visit, 'plannedActs'>): boolean {
  return plannedActs.length > 0 && plannedActs.every(isTeleconsultationAct);
}

/** Returns the acts of visit, with the teleconsultation's fee following whether other care is planned beside it. */
export function matchTeleconsultationToCare(
  visit: Pick<Visit, 'plannedActs' | 'careLocation'>,
): VisitAct[] {
  const loneActCode =
    visit.careLocation === 'home'
      ? 'teleconsultation_at_home'
      : 'teleconsultation_at_site';
  const actCode = isLoneTeleconsultation(visit)
    ? loneActCode
    : 'teleconsultation_with_care';
  return visit.plannedActs.map(act =>
    isTeleconsultationAct(act) ? { ...act, actCode } : act,
  );
}
