import type { ScreenMap } from '../types';

export type RoundRoutes = {
  Visit: { visitId: string };
  QuickBill: { patientId?: string } | undefined;
  Reminders: undefined;
};

export const roundScreens: Partial<ScreenMap<RoundRoutes>> = {};
