import { createExpense } from '../../src/actions/accounting/expenses';
import { setServiceActive } from '../../src/actions/optionalServices/setServiceActive';
import { planTeleconsultation } from '../../src/actions/teleconsultation/planTeleconsultation';
import { setHomeBase } from '../../src/actions/tour/tourSettings';
import type { Expense, OptionalService } from '../../src/api/schema';
import { addLocalDays, joinDateAndTime } from '../../src/domain/dates';
import type { LocalDate } from '../../src/domain/dates';
import type { Runtime } from '../../src/runtime/Runtime';
import { PRESCRIBERS, TOWNS } from './samplePatients/sampleArea';

const SERVICES: OptionalService[] = [
  'accounting',
  'tour_optimizer',
  'teleconsultation',
];

const EXPENSES: (Omit<Expense, 'id' | 'spentOn'> & { daysAgo: number })[] = [
  { category: 'vehicle', label: 'Carburant', amountCents: 6840, daysAgo: 0 },
  {
    category: 'supplies',
    label: 'Gants et compresses',
    amountCents: 4215,
    daysAgo: 2,
  },
  {
    category: 'insurance',
    label: 'Responsabilité civile professionnelle',
    amountCents: 1250,
    daysAgo: 3,
  },
  {
    category: 'rent',
    label: 'Loyer du cabinet',
    amountCents: 22_000,
    daysAgo: 4,
  },
  { category: 'vehicle', label: 'Carburant', amountCents: 7120, daysAgo: 9 },
];

/** Switches the three services on, with a home base, a few expenses and a teleconsultation this afternoon. */
export async function seedServices(
  { runAction, sync }: Runtime,
  patientId: string,
  today: LocalDate,
): Promise<void> {
  for (const service of SERVICES) {
    await runAction(setServiceActive, service, true);
  }
  const { latitude, longitude } = TOWNS['Villefranche-sur-Saône'];
  await runAction(setHomeBase, { latitude, longitude });
  for (const { daysAgo, ...fields } of EXPENSES) {
    await runAction(createExpense, {
      ...fields,
      spentOn: addLocalDays(today, -daysAgo),
    });
  }
  await runAction(planTeleconsultation, patientId, {
    actCode: 'teleconsultation_at_home',
    plannedAt: joinDateAndTime(today, '16:00'),
    careVisitId: null,
    doctorName: PRESCRIBERS.vasseur.prescriberName,
    videoUrl: 'https://visio.example.org/dr-vasseur',
  });
  await sync.synchronize();
}
