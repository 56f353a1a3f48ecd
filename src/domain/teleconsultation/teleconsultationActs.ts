import type { VisitAct } from '../../api/schema';

/** NGAP article 14.9.5: TLD, TLS and TLL. None needs a prescription. */
export const TELECONSULTATION_ACT_CODES = [
  'teleconsultation_at_home',
  'teleconsultation_with_care',
  'teleconsultation_at_site',
] as const;

export function isTeleconsultationAct({ actCode }: VisitAct): boolean {
  return TELECONSULTATION_ACT_CODES.some(code => code === actCode);
}
