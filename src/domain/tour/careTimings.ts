import { z } from 'zod';
import type { CareKind, CareTiming, TariffAct } from '../../api/schema';
import { defineInteger } from '../../utils/fieldSchemas';

/** How far each kind of care may move from its planned time, and how long it takes, until the nurse changes it. */
export const DEFAULT_CARE_TIMINGS: CareTiming[] = [
  { kind: 'insulin', earlyMinutes: 15, lateMinutes: 15, durationMinutes: 5 },
  {
    kind: 'blood_draw',
    earlyMinutes: 45,
    lateMinutes: 15,
    durationMinutes: 10,
  },
  { kind: 'infusion', earlyMinutes: 30, lateMinutes: 30, durationMinutes: 25 },
  { kind: 'medication', earlyMinutes: 60, lateMinutes: 60, durationMinutes: 5 },
  {
    kind: 'dependency',
    earlyMinutes: 60,
    lateMinutes: 60,
    durationMinutes: 20,
  },
  {
    kind: 'dressing',
    earlyMinutes: 120,
    lateMinutes: 120,
    durationMinutes: 10,
  },
  {
    kind: 'complex_dressing',
    earlyMinutes: 120,
    lateMinutes: 120,
    durationMinutes: 20,
  },
  { kind: 'other', earlyMinutes: 90, lateMinutes: 90, durationMinutes: 10 },
];

const KINDS_BY_ACT_CODE: Record<string, CareKind> = {
  insulin_injection: 'insulin',
  glucose_monitoring: 'insulin',
  blood_draw: 'blood_draw',
  central_line_blood_draw: 'blood_draw',
  medication_administration: 'medication',
  diabetic_wound_dressing: 'complex_dressing',
  diabetic_topical_analgesia: 'complex_dressing',
};

const KINDS_BY_FAMILY: Record<string, CareKind> = {
  injections: 'medication',
  infusions: 'infusion',
  oncology: 'infusion',
  dependency: 'dependency',
  dressings: 'dressing',
  complex_dressings: 'complex_dressing',
};

export function getCareKind(actCode: string, acts: TariffAct[]): CareKind {
  const family = acts.find(({ code }) => code === actCode)?.family ?? '';
  return KINDS_BY_ACT_CODE[actCode] ?? KINDS_BY_FAMILY[family] ?? 'other';
}

export const careTimingFormSchema = z.object({
  earlyMinutes: defineInteger(0, 360),
  lateMinutes: defineInteger(0, 360),
  durationMinutes: defineInteger(1, 240),
});
