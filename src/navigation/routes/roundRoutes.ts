import type { VisitFocusField } from '../../components/visits/VisitEditor';
import type { LocalDate } from '../../domain/dates';
import { QuickBillScreen } from '../../screens/quickBill/QuickBillScreen';
import { ReminderFormScreen } from '../../screens/reminders/ReminderFormScreen';
import { RemindersScreen } from '../../screens/reminders/RemindersScreen';
import { AddVisitScreen } from '../../screens/visit/AddVisitScreen';
import { VisitScreen } from '../../screens/visit/VisitScreen';
import type { ScreenMap } from '../types';

export type RoundRoutes = {
  Visit: { visitId: string; focusField?: VisitFocusField };
  AddVisit: { patientId?: string; date?: LocalDate };
  QuickBill: { patientId?: string } | undefined;
  Reminders: undefined;
  ReminderForm: { reminderId: string } | undefined;
};

export const roundScreens: ScreenMap<RoundRoutes> = {
  Visit: VisitScreen,
  AddVisit: AddVisitScreen,
  QuickBill: QuickBillScreen,
  Reminders: RemindersScreen,
  ReminderForm: ReminderFormScreen,
};
