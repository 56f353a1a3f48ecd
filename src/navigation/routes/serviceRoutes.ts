import { requireService } from '../../components/optionalServices/requireService';
import type { AccountingPeriod } from '../../domain/accounting/periods';
import type { LocalDate } from '../../domain/dates';
import { AccountingScreen } from '../../screens/accounting/AccountingScreen';
import { ExpenseFormScreen } from '../../screens/accounting/ExpenseFormScreen';
import { ExpensesScreen } from '../../screens/accounting/ExpensesScreen';
import { ReceiptsScreen } from '../../screens/accounting/ReceiptsScreen';
import { RemittanceDetailScreen } from '../../screens/accounting/RemittanceDetailScreen';
import { RemittancesScreen } from '../../screens/accounting/RemittancesScreen';
import { TeleconsultationFormScreen } from '../../screens/teleconsultation/TeleconsultationFormScreen';
import { TeleconsultationScreen } from '../../screens/teleconsultation/TeleconsultationScreen';
import { TeleconsultationsScreen } from '../../screens/teleconsultation/TeleconsultationsScreen';
import { TourOptimizerScreen } from '../../screens/tour/TourOptimizerScreen';
import { TourSettingsScreen } from '../../screens/tour/TourSettingsScreen';
import type { ScreenMap } from '../types';

export type ServiceRoutes = {
  Accounting: undefined;
  Receipts: { month: AccountingPeriod };
  Remittances: undefined;
  RemittanceDetail: { remittanceId: string };
  Expenses: { year: AccountingPeriod };
  ExpenseForm: { expenseId: string } | undefined;
  TourOptimizer: { date: LocalDate };
  TourSettings: undefined;
  Teleconsultations: undefined;
  Teleconsultation: { teleconsultationId: string };
  TeleconsultationForm: { patientId?: string };
};

export const serviceScreens: ScreenMap<ServiceRoutes> = {
  Accounting: requireService('accounting', AccountingScreen),
  Receipts: requireService('accounting', ReceiptsScreen),
  Remittances: requireService('accounting', RemittancesScreen),
  RemittanceDetail: requireService('accounting', RemittanceDetailScreen),
  Expenses: requireService('accounting', ExpensesScreen),
  ExpenseForm: requireService('accounting', ExpenseFormScreen),
  TourOptimizer: requireService('tour_optimizer', TourOptimizerScreen),
  TourSettings: requireService('tour_optimizer', TourSettingsScreen),
  Teleconsultations: requireService(
    'teleconsultation',
    TeleconsultationsScreen,
  ),
  Teleconsultation: requireService('teleconsultation', TeleconsultationScreen),
  TeleconsultationForm: requireService(
    'teleconsultation',
    TeleconsultationFormScreen,
  ),
};
