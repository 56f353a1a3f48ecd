import type { Reminder, Treatment, Visit } from '../../src/api/schema';
import { createId } from '../../src/domain/identifiers/recordIds';
import { createPlannedVisit } from '../../src/domain/scheduling/createPlannedVisit';

export function buildVisit(
  patientId: string,
  overrides: Partial<Visit> = {},
): Visit {
  return createPlannedVisit({
    id: createId(),
    patientId,
    plannedAt: '2027-01-08T09:00',
    plannedActs: [{ actCode: 'sc_injection', prescriptionId: null }],
    ...overrides,
  });
}

export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  return {
    id: createId(),
    patientId: null,
    kind: 'manual',
    subjectId: null,
    text: 'Commander des compresses',
    dueAt: '2027-01-08T12:00',
    auto: false,
    done: false,
    ...overrides,
  };
}

export function buildTreatment(overrides: Partial<Treatment> = {}): Treatment {
  return {
    id: createId(),
    drug: 'Lovenox',
    dose: '4000 UI',
    schedule: '',
    times: [],
    endOn: '2027-01-17',
    ...overrides,
  };
}
